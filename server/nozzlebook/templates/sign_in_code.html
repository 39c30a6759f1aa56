<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Nozzlebook sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 20px; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 420px; margin: 0 auto">
      <h1 style="margin: 0 0 24px; font-size: 20px">Nozzlebook</h1>
      <p style="margin: 0">Your sign-in code is</p>
      <p style="margin: 4px 0 24px; font-size: 36px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
      <p>Enter it in the app within {{ lifetime_minutes }} minutes. It works once.</p>
      <p style="font-size: 14px">
        If you didn't ask for a code, ignore this email. Nobody can sign in without it.
      </p>
    </div>
  </body>
</html>
