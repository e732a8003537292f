<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>School Grade Diary</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#fef7ff, #141218);
      }
      #root {
        display: flex;
      }
      [data-initials]::before {
        content: attr(data-initials);
      }
    </style>
  </head>
  <body>
    <noscript>School Grade Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
