<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Guided, scan-checked warehouse work on any phone" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#233E55" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <title>Shelfhand</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>Shelfhand needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
