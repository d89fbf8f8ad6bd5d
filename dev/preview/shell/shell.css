.shell {
  color-scheme: light dark;
  --page: light-dark(#e2e8f0, #020617);
  --card: light-dark(#ffffff, #1e293b);
  --control: light-dark(#f1f5f9, #334155);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted: light-dark(#475569, #cbd5e1);
  --accent: #4f46e5;

  display: flex;
  flex: 1;
  gap: 40px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 BlinkMacSystemFont,
    system-ui,
    sans-serif;
}

.phone {
  position: sticky;
  top: 0;
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  overflow: hidden;
  border: 10px solid #0f172a;
  border-radius: 24px;
  box-shadow: 0 0 0 2px #475569;
}

.phone.small {
  width: 320px;
  height: 568px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The notch and the home indicator appear where the app has insets for them. */
@media (min-height: 753px) {
  .phone.regular {
    border-radius: 54px;
  }

  .phone.regular::before,
  .phone.regular::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    pointer-events: none;
  }

  .phone.regular::before {
    top: 0;
    width: 150px;
    height: 30px;
    border-radius: 0 0 18px 18px;
    background: #0f172a;
  }

  .phone.regular::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: #64748b;
  }
}

.panel {
  display: grid;
  gap: 12px;
  width: 420px;
}

.panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
}

.panel h1 {
  margin: 8px 0 0;
  font-size: 20px;
}

.panel h2 {
  margin: 0;
  font-size: 15px;
}

.panel p,
.panel pre {
  margin: 0;
  color: var(--muted);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel code {
  user-select: all;
}

.panel button {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.5;
  cursor: default;
}

.panel button[aria-pressed='true'] {
  background: var(--accent);
  color: #ffffff;
}

.row,
.panel summary {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.options,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.panel details {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--control);
}

.panel summary {
  cursor: pointer;
}

.panel summary code {
  font-size: 18px;
  font-weight: 700;
}

.notification {
  display: grid;
  text-align: left;
}
