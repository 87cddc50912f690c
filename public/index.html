<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        overflow: hidden;
        font-family: system-ui, sans-serif;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
        background: #eff6ff;
      }
      #root {
        display: flex;
      }
      /* Text may shrink below its longest word, as on a phone. */
      :where([dir='auto']) {
        min-width: 0;
      }
      /* Inside the control, where no list clips it, and in two tones, so that it also shows on blue. */
      body :focus-visible {
        outline: 3px solid #1e293b;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #fff;
      }
      body input:focus-visible,
      body textarea:focus-visible {
        outline: 2px solid #00529b;
        outline-offset: -2px;
        box-shadow: none;
      }
      body [aria-invalid='true']:focus-visible {
        outline-color: #be123c;
      }
      body [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Diese App benötigt JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
