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
      /* For components/ui/elements.web.jsx. A layer yields to every style of the app. */
      @layer elements {
        .view,
        .text {
          box-sizing: border-box;
          border: 0 solid;
        }
        .view {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          min-width: 0;
          min-height: 0;
        }
        .text {
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .pressable {
          align-items: stretch;
          margin: 0;
          padding: 0;
          background: none;
          text-align: start;
          touch-action: manipulation;
        }
        .pressable:enabled {
          cursor: pointer;
        }
        .pressable:enabled:active {
          opacity: 0.6;
        }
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
