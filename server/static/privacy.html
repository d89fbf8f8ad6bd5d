<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy – Tonerly</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <p class="brand"><img src="logo.svg" alt="" />Tonerly</p>
      <h1>Privacy</h1>
    </header>
    <main>
      <section>
        <p>
          Tonerly keeps what it needs to track your team's toner and ink. Your data is never sold.
          The app has no advertising and no analytics, and these pages set no cookies.
        </p>
      </section>
      <h2>What the server stores</h2>
      <section>
        <ul>
          <li>
            <strong>Your account:</strong> your e-mail address, your role, whether you get e-mail
            alerts, and when each sign-in began and was last used.
          </li>
          <li>
            <strong>Your workspace:</strong> printers with their locations, network settings and
            device identifiers; cartridges, levels, replacements, costs, notes, spares and orders.
            History records who made each entry, and when.
          </li>
          <li><strong>Your team:</strong> the e-mail addresses that the owner invites.</li>
          <li>
            <strong>Your plan:</strong> Free or Pro, when it ends, and a fingerprint of each
            purchase. Tonerly never sees payment details.
          </li>
        </ul>
        <p>
          The server uses your network address to limit sign-in attempts, and doesn't store it. Its
          logs hold no e-mail address, sign-in code or network address.
        </p>
      </section>
      <h2>Who can see it</h2>
      <section>
        <p>
          Everyone in a workspace sees its records and each other's e-mail addresses. Other
          workspaces see none of it. Someone who is invited sees the owner's address.
        </p>
        <p>
          Whoever runs this server has access to its database, and their mail service carries
          Tonerly's e-mails.
        </p>
      </section>
      <h2>On your phone</h2>
      <section>
        <p>
          The app keeps an encrypted copy of your workspace so that it works offline, and erases
          that copy when you sign out. Changes that haven't synced stay on the phone until you sign
          in again.
        </p>
        <p>
          It uses your local network only to find printers and read their levels. It doesn't see
          what you print. With alerts on, it may also read levels in the background while you're on
          Wi-Fi.
        </p>
      </section>
      <h2>E-mail</h2>
      <section>
        <p>
          Tonerly sends sign-in codes, invitations and, on Pro, low-stock alerts. You can turn the
          alerts off in Settings or with the link in each one.
        </p>
      </section>
      <h2>Encryption</h2>
      <section>
        <p>
          Your data is encrypted on your phone, between your phone and the server, and in the
          server's storage. Levels travel from a printer to your phone over your local network,
          where they may not be encrypted.
        </p>
      </section>
      <h2>How long it's kept</h2>
      <section>
        <p>
          Records stay until someone in the workspace deletes them. A sign-in code works for 10
          minutes, and you're signed out after 90 days without using the app.
        </p>
        <p>
          You can export your records in Settings, and
          <a href="delete-account.html">delete your account</a> at any time.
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
