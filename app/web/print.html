<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checklist</title>
    <link rel="icon" href="../src/assets/icon.svg" />
    <link rel="stylesheet" href="./print.css" />
  </head>
  <body>
    <main>
      <button type="button">Print</button>
      <article></article>
    </main>
    <script type="module" src="./print.ts"></script>
  </body>
</html>
