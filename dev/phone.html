<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Fudebako</title>
  </head>
  <body>
    <main></main>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
