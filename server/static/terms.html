<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use – Tonerly</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <p class="brand"><img src="logo.svg" alt="" />Tonerly</p>
      <h1>Terms of use</h1>
    </header>
    <main>
      <section>
        <p>
          Tonerly helps a team track toner and ink, see what to reorder and record what it cost.
          These terms apply when you use the app.
        </p>
      </section>
      <h2>Your account</h2>
      <section>
        <p>
          You sign in with a code sent to your e-mail address, so anyone who can read that mailbox
          can sign in as you. An account belongs to one workspace at a time.
        </p>
        <p>
          The owner of a workspace invites and removes members, chooses the plan and can delete the
          workspace for everyone. Every member can change and delete its records.
        </p>
      </section>
      <h2>Free and Pro</h2>
      <section>
        <ul>
          <li>
            <strong>Free</strong> covers one printer, with full tracking and the reorder list.
          </li>
          <li>
            <strong>Pro</strong> adds more printers, low-stock alerts and insights for the whole
            workspace.
          </li>
        </ul>
        <p>
          Where the app offers purchases, Pro is a monthly or yearly subscription through your
          phone's app store, at the price shown before you buy. It renews until you cancel it there,
          and the store handles payments and refunds. One subscription covers one workspace.
        </p>
        <p>
          When Pro ends, your printers stay, and you can still view and edit them. Alerts and
          insights lock, and the Free limit applies to adding printers.
        </p>
        <p>A workspace holds up to 2,000 printers, 20,000 cartridges and 500 people.</p>
      </section>
      <h2>Levels and alerts</h2>
      <section>
        <p>
          Levels come from your team or from the printers, and a printer's figure is an estimate.
          Some printers report none. Tonerly doesn't monitor printers continuously, so an alert can
          come late or not at all.
        </p>
        <p>
          Tonerly doesn't sell or order supplies. Check that a part number fits your printer before
          you buy.
        </p>
      </section>
      <h2>Fair use</h2>
      <section>
        <p>
          Read only printers and networks that you're allowed to use, and invite only people who
          expect to hear from you.
        </p>
      </section>
      <h2>Your data</h2>
      <section>
        <p>
          What you enter stays yours. The <a href="privacy.html">privacy page</a> says how it's
          handled. You can <a href="delete-account.html">delete your account</a> at any time; that
          doesn't cancel a subscription.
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
