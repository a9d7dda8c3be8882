<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, interactive-widget=resizes-content" />
    <title>Shelfhand demo</title>
    <link rel="icon" href="/icon.svg" />
    <script type="module" src="./panel/main.jsx"></script>
  </head>
  <body>
    <div id="panel"></div>
  </body>
</html>
