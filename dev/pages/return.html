<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Back to Stanchion</title>
  <p><a href="stanchion://strava">Back to Stanchion</a></p>
  <script>
    window.close();
  </script>
</html>
