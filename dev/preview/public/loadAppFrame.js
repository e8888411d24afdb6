const FRAME_INSETS = { topInset: 47, bottomInset: 34 };

const parameters = new URLSearchParams(window.location.search);

// index.css hides the panel and the phone's outline in a phone-sized window.
const hasPhoneOutline = document.getElementById('control-panel').offsetWidth > 0;
if (hasPhoneOutline) {
  for (const [name, inset] of Object.entries(FRAME_INSETS)) {
    parameters.set(name, inset);
  }
}

// An iframe gives Modal and useWindowDimensions the size of the phone instead of the window.
document.getElementById('app-frame').src = `/app.html?${parameters}`;
