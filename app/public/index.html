<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Cloud POS</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Cloud POS needs JavaScript. يحتاج التطبيق إلى تفعيل جافاسكربت.</noscript>
    <div id="root"></div>
  </body>
</html>
