<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Shelfhand</title>
    <meta name="color-scheme" content="light dark" />
    <meta
      name="viewport"
      content="width=device-width, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="icon" href="/icon.svg" />
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
