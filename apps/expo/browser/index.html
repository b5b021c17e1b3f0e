<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no">
    <title>Dish Rating Social</title>
    <link rel="icon" href="/icon.svg" vite-ignore>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>This app needs JavaScript. Cette application a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
