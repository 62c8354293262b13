<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5" />
    <title>File preview</title>
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main id="content"></main>
    <p id="status" role="status">Loading…</p>
    <p id="page-indicator" aria-hidden="true" hidden></p>
    <button id="retry" type="button" hidden>Retry</button>
  </body>
</html>
