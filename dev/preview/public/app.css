:root {
  color-scheme: light dark;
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

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its layout. React Navigation's web stack sets display: none,
 * under which FlashList measures every row as 0 px and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#launch-status {
  margin: auto;
  padding: 32px;
  font: 17px Outfit-Regular;
  text-align: center;
}

/*
 * react-native-safe-area-context measures an element whose padding is env(safe-area-inset-*).
 * That is 0 in a desktop browser, so the preview sets the insets through these variables.
 */
body > [style*='safe-area-inset'] {
  padding-top: var(--top-inset, env(safe-area-inset-top)) !important;
  padding-bottom: var(--bottom-inset, env(safe-area-inset-bottom)) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  display: flex;
  align-items: center;
  overflow: hidden;
  pointer-events: none;
}

.status-bar {
  top: 0;
  height: var(--top-inset, 0);
  justify-content: space-between;
  padding-inline: 32px 26px;
}

.status-bar::before {
  content: '9:41';
  font: 15px Outfit-SemiBold;
}

.status-bar::after {
  /* The signal, Wi-Fi and battery icons. */
  content: '\F08BE\F05A9\F0079';
  font: 16px MaterialDesignIcons;
  letter-spacing: 3px;
}

.home-indicator {
  bottom: 0;
  height: var(--bottom-inset, 0);
  justify-content: center;
}

.home-indicator::before {
  content: '';
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
