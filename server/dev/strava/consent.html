<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Authorize Stanchion</title>
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: #fff;
        color: #242428;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      header {
        padding: 16px 24px;
        background: #242428;
        color: #fff;
        font-weight: 700;
      }
      main {
        max-width: 440px;
        margin: 0 auto;
        padding: 28px 24px;
      }
      h1 {
        margin: 0 0 24px;
        font-size: 24px;
        line-height: 1.2;
      }
      fieldset {
        margin: 24px 0;
        padding: 0;
        border: 0;
      }
      legend,
      label[for] {
        display: block;
        margin-bottom: 6px;
        padding: 0;
        font-weight: 600;
      }
      fieldset label {
        display: flex;
        gap: 12px;
        align-items: center;
        min-height: 52px;
        border-bottom: 1px solid #e4e4e8;
      }
      input[type='checkbox'] {
        flex: none;
        width: 22px;
        height: 22px;
        margin: 0;
        accent-color: #cc3d00;
      }
      input[type='text'],
      button {
        width: 100%;
        min-height: 48px;
        padding: 0 12px;
        border: 1px solid #85858c;
        border-radius: 4px;
        background: #fff;
        color: inherit;
        font: inherit;
      }
      p {
        margin: 6px 0 0;
        color: #606068;
        font-size: 14px;
      }
      button {
        margin-bottom: 12px;
        font-weight: 600;
        cursor: pointer;
      }
      button:active {
        opacity: 0.8;
      }
      button[value='authorize'] {
        border-color: #cc3d00;
        background: #cc3d00;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <header>Strava stand-in</header>
    <main>
      <h1>Connect Stanchion to your activities</h1>
      <form method="post">
        <label for="athlete">Athlete</label>
        <input
          id="athlete"
          name="athlete"
          type="text"
          value="demo"
          required
          autocapitalize="none"
          autocomplete="off"
          aria-describedby="athlete-hint"
        />
        <p id="athlete-hint">
          “demo” has a year of rides on three bikes. Any other name starts with
          none.
        </p>
        <fieldset>
          <legend>Stanchion will be able to</legend>
          <input type="hidden" name="scope" value="read" />
          <label
            ><input type="checkbox" checked disabled />View your public profile
            (required)</label
          >
          <label
            ><input
              type="checkbox"
              name="scope"
              value="profile:read_all"
              checked
            />View your complete profile</label
          >
          <label
            ><input
              type="checkbox"
              name="scope"
              value="activity:read"
              checked
            />View your activities</label
          >
          <label
            ><input
              type="checkbox"
              name="scope"
              value="activity:read_all"
              checked
            />View your private activities</label
          >
        </fieldset>
        <button name="decision" value="authorize">Authorize</button>
        <button name="decision" value="cancel" formnovalidate>Cancel</button>
      </form>
    </main>
  </body>
</html>
