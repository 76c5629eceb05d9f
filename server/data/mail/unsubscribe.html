<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Updates by mail · Federal Bid Finder</title>
    <style>
      main {
        margin: 0 auto;
        max-width: 30rem;
        padding: 20px;
        color: #2d2d2d;
        font:
          1rem/1.6 system-ui,
          sans-serif;
      }
      button {
        width: 100%;
        border: 0;
        border-radius: 15px;
        padding: 14px;
        background: #2d2d2d;
        color: #fff;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      {{#isDone}}
      <h1>You are unsubscribed</h1>
      <p>Updates still show in Federal Bid Finder, where you can turn the mail on again.</p>
      {{/isDone}} {{^isDone}}
      <h1>Stop updates by mail?</h1>
      <p>They will still show in Federal Bid Finder.</p>
      <form method="post">
        <button name="List-Unsubscribe" value="One-Click">Unsubscribe</button>
      </form>
      {{/isDone}}
    </main>
  </body>
</html>
