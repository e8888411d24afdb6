<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Fanfare</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"><p id="launch-status">Building the app. The first build takes a minute.</p></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator" aria-hidden="true"></div>
    <!-- Receives the caption when this page is open without index.html around it. -->
    <p id="speech-caption" hidden></p>
    <script
      src="/dev/preview/index.bundle?platform=web"
      onerror="
        document.getElementById('launch-status').textContent =
          'The build failed. The terminal shows the error.'
      "
    ></script>
  </body>
</html>
