@import '@fontsource/playfair-display/700.css';
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import './view/grid.css';
@import './view/controls.css';

/* The app's dark theme. */
:root {
  --background: #1c1917;
  --surface: #292524;
  --muted: #44403c;
  --scrim: rgb(28 25 23 / 85%);
  --text: #e7e5e4;
  --text-secondary: #bdb7b2;
  --primary: #ea9a65;
  --error: #f87171;
  --cream: #fcf3e2;
  --rust: 164 72 43;
  --burgundy: 123 47 53;
  --teal: 63 95 91;
  --ochre: 150 101 31;
  --olive: 93 107 69;
  --plum: 95 58 85;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html,
body,
main {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font:
    0.875rem / 1.35 Roboto,
    system-ui,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: flex;
  flex-direction: column;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
}

.icon svg {
  width: var(--icon-size, 22px);
  height: var(--icon-size, 22px);
}

.notice:not(:empty) {
  margin: 6px 14px;
  padding: 10px 14px;
  border: 1px solid var(--muted);
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

[data-status='ended'] .notice:not(:empty) {
  max-width: 26rem;
  margin: auto;
  padding: 24px;
  border: 0;
  background: none;
  font:
    700 1.375rem / 1.35 'Playfair Display',
    serif;
}

[data-status='ended'] .grid {
  display: none;
}

[data-status='reconnecting'] .avatar {
  opacity: 0.5;
}
