<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{title} – Tonerly</title>
    <link rel="icon" href="../legal/logo.svg" />
    <link rel="stylesheet" href="../legal/style.css" />
  </head>
  <body>
    <header>
      <p class="brand"><img src="../legal/logo.svg" alt="" />Tonerly</p>
      <h1>{title}</h1>
    </header>
    <main>
      <section>{content}</section>
    </main>
    <nav>
      <a href="../legal/privacy.html">Privacy</a>
      <a href="../legal/terms.html">Terms</a>
      <a href="../legal/delete-account.html">Delete your account</a>
    </nav>
  </body>
</html>
