<!doctype html>
<!-- No body tag: Expo would append a script to it that loads the phone entry. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jumpbag</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
    <script type="module" src="/bootstrap.js"></script>
  </head>
  <div id="root"></div>
</html>
