<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#C2410C" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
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
        flex: 1;
      }
      /* Inside the control, where a scrolling or rounded parent cannot clip the ring. */
      :focus-visible {
        outline-offset: -2px;
      }
      [data-pressable]:active:not(:disabled) {
        background-color: var(--pressed);
      }
      [data-pressable]:disabled {
        cursor: default;
      }
    </style>
  </head>
  <body>
    <noscript>Docflow needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
