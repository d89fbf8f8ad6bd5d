<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account – Tonerly</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <p class="brand"><img src="logo.svg" alt="" />Tonerly</p>
      <h1>Delete your account</h1>
    </header>
    <main>
      <section>
        <p>
          You delete your account in the Tonerly app. It takes effect at once and can't be undone.
          If you no longer have the app, install it on any phone and sign in with your e-mail
          address.
        </p>
      </section>
      <h2>If you own the workspace</h2>
      <section>
        <ol>
          <li>Open <strong>Settings</strong>.</li>
          <li>Tap <strong>Delete all data</strong>.</li>
          <li>Type <strong>DELETE</strong> and confirm.</li>
        </ol>
        <p>
          This deletes the workspace with all its printers, cartridges, history, spares, orders and
          invitations, along with your account and your members' accounts. Everyone is signed out,
          and each phone erases its copy when it next connects.
        </p>
      </section>
      <section class="notice">
        <p>
          <strong>A subscription isn't cancelled.</strong> If you bought Pro, cancel it in your app
          store's subscription settings.
        </p>
      </section>
      <h2>If you're a team member</h2>
      <section>
        <ol>
          <li>Open <strong>Settings</strong>.</li>
          <li>Tap <strong>Delete my account</strong> and confirm.</li>
        </ol>
        <p>
          This deletes your e-mail address and signs you out on every phone. What you entered stays
          with the team, shown as “Former member”. The same happens when you leave the team or the
          owner removes you.
        </p>
      </section>
      <h2>What remains</h2>
      <section>
        <p>
          Tonerly can't delete e-mails that were already delivered, or files that someone exported.
          If whoever runs this server keeps backups, earlier ones hold your data until they're
          discarded.
        </p>
      </section>
    </main>
    <nav>
      <a href="privacy.html">Privacy</a>
      <a href="terms.html">Terms</a>
      <a href="delete-account.html">Delete your account</a>
    </nav>
  </body>
</html>
