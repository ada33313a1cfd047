<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f7f4ee" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#111318" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Shown until the bundle has loaded, so dark mode opens without a white flash. */
      html {
        background: #f7f4ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #111318;
        }
      }

      /* React Native lays out in a root of fixed size, and its views do the scrolling. */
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

      /* The search field has a button of its own for this. */
      ::-webkit-search-cancel-button {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>Aksak needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
