<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Example SSO</title>
    <style>
      form {
        display: grid;
        gap: 12px;
        max-width: 340px;
        margin: 48px auto;
        font: 16px/1.4 sans-serif;
      }
      input,
      button {
        min-height: 44px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Example SSO</h1>
      <p>
        The local OpenID provider. It accepts any address, with no password.
      </p>
      <label for="email">Company account</label>
      <input id="email" name="email" type="email" required autofocus />
      <button name="decision" value="allow">Log in</button>
      <button name="decision" value="deny" formnovalidate>Deny access</button>
    </form>
  </body>
</html>
