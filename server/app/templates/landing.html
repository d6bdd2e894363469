<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Open Jumpbag</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.5 Lato,
          system-ui,
          sans-serif;
      }
      body {
        margin: 0;
        text-align: center;
      }
      header {
        padding: 56px 24px;
        border-radius: 0 0 30px 30px;
        background: #f7941e;
        color: #1a1a1a;
        font-weight: bold;
      }
      header strong {
        display: block;
        font-size: 32px;
      }
      main {
        max-width: 400px;
        margin: 0 auto;
        padding: 16px 24px;
      }
      a:not([hidden]) {
        display: block;
        padding: 16px;
        border-radius: 12px;
        background: #f7941e;
        color: #1a1a1a;
        font-weight: bold;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <header>
      <strong>Jumpbag</strong>Your protocols, with or without signal
    </header>
    <main>
      <h1 id="title">This link is incomplete</h1>
      <a id="app-link" hidden>Open Jumpbag</a>
      <p id="help">Open the link in your e-mail again, or ask for a new one.</p>
    </main>
    <script>
      const parameters = new URLSearchParams(location.hash.slice(1));
      const token = parameters.get('token');
      const code = parameters.get('code');

      function showAppLink(title, url, helpText) {
        document.getElementById('title').textContent = title;
        document.getElementById('help').textContent = helpText;
        Object.assign(document.getElementById('app-link'), {
          href: url,
          hidden: false,
        });
      }

      if (/^[\w-]+$/.test(token || '')) {
        showAppLink(
          'Finish signing in',
          `jumpbag://sign-in?token=${token}`,
          'Nothing happens? Open this page on the phone that has Jumpbag, or copy its address and paste it into the app.',
        );
      } else if (/^\w{1,16}$/.test(code || '')) {
        showAppLink(
          'Join your crew',
          `jumpbag://join?code=${code}`,
          `Nothing happens? Install Jumpbag, create an account, and enter the invite code ${code}.`,
        );
      }
    </script>
  </body>
</html>
