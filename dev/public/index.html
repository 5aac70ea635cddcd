<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Netloft</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size, as on a phone. With no size, FlashList renders every row. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
