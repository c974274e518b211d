<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: hsl(var(--background));
      }
      #root {
        display: flex;
      }
      html.dark {
        color-scheme: dark;
      }
      html body :focus-visible:not([tabindex='-1']) {
        outline: 3px solid hsl(var(--ring));
        outline-offset: 2px;
      }
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Clementine needs JavaScript to be turned on.</noscript>
    <div id="root"></div>
  </body>
</html>
