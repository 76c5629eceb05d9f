<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>{{title}} · Federal Bid Finder</title>
    <style>
      body {
        margin: 0 auto;
        max-width: 44rem;
        padding: 20px;
        background: #f0f2f6;
        color: #2d2d2d;
        font:
          1rem/1.6 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      header,
      main {
        margin-bottom: 16px;
        border-radius: 20px;
        padding: 20px;
        background: #fff;
      }
      header {
        background: #ff7b00;
        color: #1a1a1a;
      }
      header > *,
      main > :first-child {
        margin: 0;
      }
      h1,
      h2 {
        line-height: 1.25;
      }
      h2 {
        margin: 1.6em 0 0.4em;
        font-size: 1.25rem;
      }
      ul,
      ol {
        padding-left: 1.3em;
      }
      p,
      li {
        margin: 0.5em 0;
      }
      a {
        color: #1b4fb8;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        padding: 0 10px;
      }
      nav a {
        padding: 10px;
      }
    </style>
  </head>
  <body>
    <header>
      <p>Federal Bid Finder</p>
      <h1>{{title}}</h1>
    </header>
    <main>
      {{> content}}
      <h2 id="contact">Contact</h2>
      {{#operator}}
      <p>
        Federal Bid Finder is run by {{name}} ("we"). Write to
        <a href="mailto:{{email}}">{{email}}</a>.
      </p>
      {{/operator}} {{^operator}}
      <p>
        Whoever runs this copy of Federal Bid Finder ("we") has not given a name or an address. It
        takes no payments.
      </p>
      {{/operator}}
    </main>
    <nav aria-label="Policies">{{#pages}}<a href="{{path}}">{{title}}</a>{{/pages}}</nav>
  </body>
</html>
