<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Back to Stanchion</title>
  <p><a>Back to Stanchion</a></p>
  <script>
    const returnUrl = `stanchion://strava${location.search}`;
    document.querySelector('a').href = returnUrl;
    // Only the preview has an opener. It may be open under any host name of this computer.
    window.opener?.postMessage({ returnUrl }, '*');
  </script>
</html>
