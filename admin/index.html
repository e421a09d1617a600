<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="theme-color" content="#121212">
    <link rel="icon" href="/icon.svg" type="image/svg+xml">
    <title>%PRODUCT_NAME% back office</title>
    <meta name="robots" content="noindex">
  </head>
  <body style="margin:0;background:#fafafa">
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
