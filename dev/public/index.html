<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rigbook preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #002b36;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus border, as on the phone. */
      input,
      textarea {
        outline: none;
      }
      ::selection {
        background: #6c848c80;
      }
      * {
        scrollbar-width: none;
      }
      /* A hidden screen keeps its size. At zero height FlashList would mount every row. */
      div[aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      // Metro cannot bundle PDF.js, so the manual viewer's stand-in loads it from the preview server.
      window.importPdfJs = () => import("/pdfjs/pdf.min.mjs");
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
