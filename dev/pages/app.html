<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Stanchion</title>
    <link rel="icon" href="/assets/src/assets/logo.svg" />
    <script>
      // A desktop window shows the app in a phone frame, beside its controls.
      if (innerWidth > 700) {
        location.replace('/frame');
      }
    </script>
    <style>
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/assets/src/assets/fonts/Inter-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      .system-banner {
        position: fixed;
        inset: 12px 12px auto;
        z-index: 10000;
        padding: 14px 16px;
        border: 0;
        border-radius: 20px;
        background: #f0f0f3;
        color: #14161b;
        box-shadow: 0 8px 28px #0005;
        font: 14px/1.4 Inter-Medium;
        text-align: left;
        white-space: pre-line;
      }
      .system-banner::first-line {
        font-family: Inter-Bold;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="{{bundlePath}}"></script>
  </body>
</html>
