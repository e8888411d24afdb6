:root {
  color-scheme: light dark;
  --background: light-dark(#e9ecf1, #0d0d0d);
  --surface: light-dark(#ffffff, #1c1c1c);
  --border: light-dark(#d0d5dd, #333333);
  --text: light-dark(#111111, #ffffff);
  --text-muted: light-dark(#53585f, #a0aab5);
  --accent-text: light-dark(#705400, #ffcc00);
}

* {
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 64px);
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 16px/1.4 Outfit-Regular;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(640px, 100dvh - 48px, 844px);
  border: 10px solid #1a1a1a;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #444444,
    0 24px 64px #00000055;
}

aside,
fieldset {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

aside {
  width: 290px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

fieldset:disabled {
  opacity: 0.5;
}

h1 {
  font: 44px/1.1 Outfit-ExtraBold;
}

.eyebrow,
.label {
  display: block;
  margin-bottom: 8px;
  color: var(--text-muted);
  font: 12px Outfit-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.eyebrow {
  margin-bottom: 2px;
  color: var(--accent-text);
}

.hint {
  margin-block: 8px;
  color: var(--text-muted);
}

.button-row {
  display: flex;
  gap: 8px;
}

button,
select,
#speech-caption {
  box-sizing: border-box;
  width: 100%;
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: 16px/1.4 Outfit-Medium;
}

select {
  appearance: none;
  padding-right: 36px;
  background: var(--surface) no-repeat right 14px center / 12px
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='M1 1l5 5 5-5' fill='none' stroke='gray' stroke-width='2'/%3E%3C/svg%3E");
}

button:enabled:hover,
select:enabled:hover {
  border-color: var(--accent-text);
  cursor: pointer;
}

#speech-caption {
  min-height: 90px;
}

#speech-caption:empty::before {
  content: 'Announcements appear here as captions.';
  color: var(--text-muted);
  font-family: Outfit-Regular;
}

#speech-caption:not(:empty) {
  border-color: #ffcc00;
  background: #ffcc00;
  color: #000000;
}

@media (max-width: 740px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  aside {
    display: none;
  }
}
