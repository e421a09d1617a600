<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="theme-color" content="#ffffff">
    <link rel="icon" href="/icon.svg" type="image/svg+xml">
    <title>%PRODUCT_NAME%</title>
    <meta name="description" content="Find a home to rent anywhere in the UK and deal directly with its landlord, with no fees.">
    <style>
      /* A home's page is served with its first photo, placed where the gallery will be. */
      #first-photo { box-sizing: border-box; max-width: 1240px; margin: auto }
      #first-photo img { display: block; width: 100%; aspect-ratio: 3 / 2; object-fit: cover; background: #ddd }
      @media (min-width: 960px) {
        #first-photo { padding: 24px 456px 0 24px }
        #first-photo img { border-radius: 5px }
      }
    </style>
  </head>
  <body style="margin:0;background:#fafafa">
    <div id="root">
      <!-- The header as it will be, for a slow connection to show until the script replaces it. -->
      <div style="background:#fff;box-shadow:0 1px 0 #ddd">
        <div style="display:flex;align-items:center;gap:8px;box-sizing:border-box;max-width:1240px;height:64px;margin:auto;padding:0 16px;color:#1a1a1a;font:700 22px system-ui,sans-serif;letter-spacing:-.02em">
          <img src="/icon.svg" alt="" width="30" height="30">%PRODUCT_NAME%
        </div>
      </div>
      <div id="first-photo"></div>
    </div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
