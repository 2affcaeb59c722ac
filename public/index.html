<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Soapstone</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #f3f2ee;
      }
      html.dark {
        background: #0e1114;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        overflow: clip;
        background: url(icon-192.png) center / 96px no-repeat;
      }
      /* A thumb that slides on a key is tapping, not panning. */
      [data-testid='keypad'] {
        touch-action: none;
      }
      @media (hover: hover) {
        [data-testid='keypad'] :enabled:active {
          opacity: 0.6;
        }
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
    <script>
      // The splash takes the saved theme before the app has loaded.
      {
        const saved = /"theme":"(light|dark)"/.exec(localStorage.getItem('settings'));
        const dark = saved
          ? saved[1] === 'dark'
          : matchMedia('(prefers-color-scheme: dark)').matches;
        document.documentElement.classList.toggle('dark', dark);
      }
    </script>
  </head>
  <body>
    <noscript>Soapstone needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" role="status"></div>
  </body>
</html>
