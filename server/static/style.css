:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --card: #ffffff;
  --border: #dbeafe;
  --text: #0f172a;
  --text-secondary: #5b6b82;
  --header: #4f46e5;
  --primary: #4f46e5;
  --accent: #4f46e5;
  --warning: #a14a08;
  --gutter: max(1rem, 50% - 20rem);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --border: #2b3a5c;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --header: #312e81;
    --accent: #a5b4fc;
    --warning: #fbbf24;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 1.25rem var(--gutter) 1.5rem;
  background: var(--header);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin: 0 0 1rem;
  font-weight: 700;
}

.brand img {
  width: 2rem;
  height: 2rem;
}

h1 {
  margin: 0;
  font-size: 1.75rem;
  line-height: 1.2;
}

main {
  padding: 0.25rem var(--gutter);
}

h2 {
  margin: 1.75rem 0.25rem -0.5rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

section {
  margin-top: 1rem;
  padding: 0.25rem 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--card);
}

section :is(p, ul, ol, form) {
  margin: 0.75rem 0;
}

section :is(ul, ol) {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

li::marker,
a {
  color: var(--accent);
  font-weight: 600;
}

.notice {
  border-color: var(--warning);
}

.notice strong {
  color: var(--warning);
}

button {
  width: 100%;
  min-height: 3rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 1.5rem;
  padding: 1rem var(--gutter) 2rem;
  font-size: 0.875rem;
}

nav a {
  padding: 0.75rem 0;
}
