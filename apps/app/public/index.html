<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0F1420" />
    <title>Fieldday</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0f1420;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: "FIELDDAY";
        margin: auto;
        color: #ffb915;
        font: 700 24px system-ui;
        letter-spacing: 2px;
      }
      :where(:focus-visible) {
        outline: 2px solid #b87800;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #f2f4f8">Fieldday needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
