<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jumpbag</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module" src="/bootstrap.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
