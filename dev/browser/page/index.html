<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <!-- Keeps the preview on loopback: after a connection error, the Firestore SDK probes a Google address. -->
    <meta http-equiv="Content-Security-Policy" content="default-src 'self' 'unsafe-inline' 'unsafe-eval' blob: data: http://127.0.0.1:* http://localhost:* ws://127.0.0.1:* ws://localhost:*">
    <title>Roomtone</title>
    <link rel="icon" href="/files/dev/browser/page/icon.svg">
    <link rel="stylesheet" href="/files/dev/browser/page/page.css">
    <script type="module" src="/files/dev/browser/page/page.js"></script>
  </head>
  <body>
    <div id="root"></div>

    <template id="desktop">
      <div class="desktop">
        <iframe class="phone" title="Roomtone" allow="microphone; autoplay; clipboard-write"></iframe>
        <aside class="panel" aria-label="Development panel">
          <h1>Roomtone <span>dev</span></h1>

          <h2>Test logins</h2>
          <div id="logins"></div>
          <a id="second-device" target="_blank">Open a second device</a>

          <h2>Device</h2>
          <label><input id="airplane-mode" type="checkbox"> Airplane mode</label>
          <label><input id="deny-microphone" type="checkbox"> Deny the microphone</label>
          <label><input id="synthetic-voice" type="checkbox"> Synthetic voice input</label>
          <label><input id="large-text" type="checkbox"> Large system text</label>
          <button id="relaunch" type="button">Quit and relaunch the app</button>

          <h2>Sent mail</h2>
          <ul id="mail"></ul>
        </aside>
      </div>
    </template>
  </body>
</html>
