<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Golf Caddy</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #faf9f5;
        /* A pull past the top would reload the page, and lose the shot. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [data-press-target] {
        cursor: pointer;
        touch-action: manipulation;
        user-select: none;
        -webkit-user-select: none;
      }
      [data-press-target][data-pressed] {
        opacity: 0.75;
        scale: 0.97;
      }
      [data-out-of-reach] {
        content-visibility: hidden;
      }
      /* A sheet's scrolling area takes the focus as it opens, by touch too. */
      [aria-modal] div:not([role]) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Golf Caddy needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
