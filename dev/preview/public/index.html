<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanfare preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/index.css" />
    <script type="module" src="/loadAppFrame.js"></script>
  </head>
  <body>
    <main><iframe id="app-frame" title="Fanfare" allow="autoplay"></iframe></main>
    <aside id="control-panel">
      <header>
        <p class="eyebrow">Browser preview</p>
        <h1>Fanfare</h1>
        <p class="hint">The sample data opens in a game. Press Play to hear an intro.</p>
      </header>
      <fieldset id="controls" disabled>
        <div role="group" aria-labelledby="reset-label">
          <p id="reset-label" class="label">Reset this browser's data to</p>
          <div class="button-row">
            <button id="sample-data-button" type="button">Sample data</button>
            <button id="fresh-install-button" type="button">Fresh install</button>
          </div>
        </div>
        <div>
          <label class="label" for="scenario-select">Scenario</label>
          <select id="scenario-select">
            <option value="">None (saved data)</option>
          </select>
        </div>
        <div>
          <label class="label" for="billing-select">Purchase outcome</label>
          <select id="billing-select"></select>
        </div>
      </fieldset>
      <section>
        <p class="label">Announcer</p>
        <p id="speech-caption" aria-live="polite"></p>
      </section>
    </aside>
  </body>
</html>
