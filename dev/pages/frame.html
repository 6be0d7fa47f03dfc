<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Stanchion preview</title>
    <link rel="icon" href="/assets/src/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Inter;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: light-dark(#d9dce3, #2a2e37);
        font: 14px Inter;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 8px solid #14161b;
        border-radius: 36px;
      }
      aside {
        display: grid;
        gap: 14px;
        width: 230px;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      button {
        padding: 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Stanchion" src="/"></iframe>
    <aside>
      <h1>Preview controls</h1>
      <label
        ><input type="checkbox" data-state="isOffline" /> Airplane mode</label
      >
      <label
        ><input type="checkbox" data-state="areNotificationsDenied" /> Deny
        notifications</label
      >
      <label
        ><input type="checkbox" data-state="isGalleryDenied" /> Deny the photo
        gallery</label
      >
      <label
        ><input type="checkbox" id="ai-mode" /> AI answers out of range</label
      >
      <button data-hours="1">Record a 1 h ride on Strava</button>
      <button data-hours="9">Record a 9 h ride on Strava</button>
      <output>Rides go to the Strava athlete “demo”.</output>
    </aside>
    <script>
      function sendJson(method, path, body) {
        return fetch(path, {
          method,
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
      }

      for (const checkbox of document.querySelectorAll('[data-state]')) {
        const key = `preview:${checkbox.dataset.state}`;
        checkbox.checked = localStorage.getItem(key) === 'true';
        checkbox.onchange = () => localStorage.setItem(key, checkbox.checked);
      }

      const aiCheckbox = document.querySelector('#ai-mode');
      aiCheckbox.onchange = () =>
        sendJson('PUT', '/ai/control/mode', {
          mode: aiCheckbox.checked ? 'outOfRange' : 'valid',
        });
      aiCheckbox.onchange();

      for (const button of document.querySelectorAll('[data-hours]')) {
        const { hours } = button.dataset;
        button.onclick = async () => {
          const response = await sendJson(
            'POST',
            '/strava/control/athletes/demo/activities',
            {
              moving_time: hours * 3600,
              distance: hours * 12000,
              gear_id: 'b1001',
            },
          );
          document.querySelector('output').value = response.ok
            ? `Recorded ${hours} h for athlete “demo”.`
            : `The stand-in answered ${response.status}.`;
        };
      }
    </script>
  </body>
</html>
