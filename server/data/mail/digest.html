<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{subject}}</title>
  </head>
  <body
    style="
      margin: 0 auto;
      max-width: 600px;
      padding: 16px;
      color: #2d2d2d;
      font: 16px/1.5 sans-serif;
    ">
    <h1 style="border-bottom: 4px solid #ff7b00; padding-bottom: 8px; font-size: 20px">
      {{subject}}
    </h1>
    {{#updates}}
    <h2 style="margin: 24px 0 4px; font-size: 17px">{{heading}}: {{title}}</h2>
    <p style="margin: 0">
      {{#lines}}{{.}}<br />{{/lines}} {{#solicitationUrl}}<a href="{{.}}">Open it on SAM.gov</a
      >{{/solicitationUrl}}
    </p>
    {{/updates}} {{#more}}
    <p>New jobs not shown here: {{.}}. They are in the app.</p>
    {{/more}}
    <p style="margin-top: 24px"><a href="{{home}}">Open Federal Bid Finder</a></p>
    <p style="color: #4f4f4f; font-size: 14px">
      Check each date against the solicitation. Federal Bid Finder is not a government service. You
      asked for this mail, and it comes at most once a day.
      <a href="{{unsubscribe}}">Unsubscribe</a>
    </p>
  </body>
</html>
