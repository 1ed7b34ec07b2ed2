<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="%POLICY%" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <!-- A browser's translation would send the letters to its maker. -->
    <meta name="google" content="notranslate" />
    <title>Amberpost opener</title>
    <!-- style -->
  </head>
  <body translate="no">
    <noscript>
      <p>Open this page in a web browser with JavaScript turned on.</p>
      <p lang="es">
        Abre esta p&aacute;gina en un navegador con JavaScript activado.
      </p>
    </noscript>
    <!-- script -->
  </body>
</html>
