<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pourbook preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controlPanel.css" />
  </head>
  <body>
    <div class="phone">
      <iframe id="phone" title="Pourbook" src="./phone.html"></iframe>
    </div>
    <aside id="panel"></aside>
    <script type="module" src="./controlPanel.js"></script>
  </body>
</html>
