<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <script>
      // The first try of services/device/dataFolder.web.ts, made while the app's script is still loading.
      window.earlyClaim = new Promise((resolve) =>
        navigator.locks?.request('vehicle-audit-checklist', { ifAvailable: true }, (lock) => {
          resolve(lock !== null);
          return lock && new Promise(() => {});
        }),
      );
    </script>
    <link rel="preload" href="/vendor/Feather.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: feather;
        src: url('/vendor/Feather.ttf');
        font-display: block;
      }
      .icon {
        width: 1em;
        height: 1em;
        flex: none;
        font: 1em/1 feather;
        user-select: none;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eff6ff;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Diese App benötigt JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
