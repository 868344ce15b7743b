<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="A Doorpin guest pass" />
    <title>A Doorpin guest pass</title>
    <link rel="stylesheet" href="/pass.css" />
    <script defer src="/pass.js"></script>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 64 64" aria-hidden="true">
        <path
          fill-rule="evenodd"
          d="M32 4C19.3 4 9.5 13.8 9.5 26.2c0 13.6 14 27 19.7 31.9a4.3 4.3 0 0 0 5.6 0c5.7-4.9 19.7-18.3 19.7-31.9C54.5 13.8 44.7 4 32 4Zm0 12.5a7 7 0 0 0-3.4 13.1l-1.7 8.1a1.5 1.5 0 0 0 1.5 1.8h7.2a1.5 1.5 0 0 0 1.5-1.8l-1.7-8.1A7 7 0 0 0 32 16.5Z" />
      </svg>
      <h1>You have a guest pass</h1>
      <p>
        It opens only in the Doorpin app. Install Doorpin from the App Store or
        Google Play, then open this link again. It’s free and needs no account.
      </p>
      <a id="open-link" href="doorpin://pass">Open in Doorpin</a>
      <p>
        If nothing opens, copy the link. In Doorpin, go to Passes and choose
        “Open a pass link”.
      </p>
    </main>
  </body>
</html>
