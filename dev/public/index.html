<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Brimful</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/tools.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input:focus {
        outline: none;
      }
      /* react-native-safe-area-context reads the insets from the padding of this element. */
      div[style*='safe-area-inset-top'] {
        padding-top: 47px !important;
        padding-bottom: 34px !important;
      }
      @media (max-height: 700px) {
        div[style*='safe-area-inset-top'] {
          padding-top: 20px !important;
          padding-bottom: 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
