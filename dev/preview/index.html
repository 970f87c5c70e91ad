<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nearwell phone preview</title>
  </head>
  <body>
    <div id="phone"><div id="root"></div></div>
    <aside id="panel" aria-label="Device controls"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
