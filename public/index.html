<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #121212;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        /* The screens keep clear of the top and the bottom by themselves. */
        margin: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      [data-drawn]::before {
        content: attr(data-drawn);
      }
      [inert] {
        visibility: hidden;
      }
      @media (hover: hover) {
        :is([role='button'], [role='tab'], [role='checkbox'], [role='radio']):hover {
          filter: brightness(1.2);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pitch Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
