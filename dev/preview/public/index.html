<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Cabsight preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      body > p {
        margin: 48px 24px;
        font: 18px sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
