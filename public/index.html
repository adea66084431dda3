<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <meta name="referrer" content="no-referrer" />
    <title>Breast Health</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f4f6f8;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Breast Health needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
