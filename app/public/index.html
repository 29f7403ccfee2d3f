<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Cloud POS</title>
    <meta name="theme-color" content="#ffffff" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        /* The stack navigator pins the body's height on touch screens, and leaves it pinned when it closes. */
        height: 100% !important;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* The font otherwise draws smaller digits next to Arabic letters than it does in amounts. */
      * {
        font-feature-settings: 'locl' 0 !important;
      }
    </style>
  </head>
  <body>
    <noscript>Cloud POS needs JavaScript. يحتاج التطبيق إلى تفعيل جافاسكربت.</noscript>
    <div id="root"></div>
  </body>
</html>
