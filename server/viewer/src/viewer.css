@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url('../../../app/src/assets/fonts/Poppins-Regular.ttf');
}

html {
  --ink: #2d2d2d;
  --soft-ink: #4f4f4f;
  --line: #d8dbe2;
  --tint: #f0f2f6;
  --accent: #ff7b00;
  --passage: #ffdcba;
  --target: 44px;
  height: 100%;
  -webkit-text-size-adjust: 100%;
}

/* pdf.js's own sheet loads later and would follow the device's dark mode. */
html:root {
  color-scheme: light;
}

body {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #fff;
  color: var(--ink);
  font:
    0.875rem Poppins,
    sans-serif;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

header,
#find,
header label {
  display: flex;
  align-items: center;
  color: var(--soft-ink);
  white-space: nowrap;
}

header label {
  gap: 6px;
}

#find,
#find label,
#query {
  flex: 1;
  min-width: 0;
}

header input,
button {
  box-sizing: border-box;
  height: var(--target);
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--ink);
  font: inherit;
}

/* iOS zooms the whole page into a field with smaller type. */
header input:focus {
  font-size: 1rem;
}

#query {
  padding: 0 6px;
}

#query::-webkit-search-cancel-button {
  display: none;
}

#query::placeholder {
  color: var(--soft-ink);
  opacity: 1;
}

#page {
  width: var(--target);
  border-block: 6px solid #fff;
  border-radius: 8px / 14px;
  background: var(--tint);
  text-align: center;
}

#matches,
#page-count {
  padding: 0 4px;
}

#matches:empty ~ button {
  display: none;
}

@media (max-width: 480px) {
  #find:has(#matches:not(:empty)) + #paging {
    display: none;
  }
}

button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--target);
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

header svg,
#zoom svg {
  flex: none;
  width: 18px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

main {
  position: relative;
  flex: 1;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--tint);
}

#scroller,
#status {
  position: absolute;
  inset: 0;
}

#scroller {
  overflow: auto scroll;
  overflow-anchor: none;
}

#status {
  display: grid;
  place-content: center;
  place-items: center;
  padding: 20px;
  background: #fff;
  text-align: center;
}

#retry,
#zoom {
  border-radius: 15px;
  background: var(--ink);
}

#retry,
#form {
  padding: 0 16px;
}

#retry,
#zoom button {
  color: #fff;
  outline-color: var(--accent);
}

#zoom {
  position: absolute;
  right: 12px;
  bottom: 12px;
  display: flex;
}

/* The last lines can scroll clear of the zoom buttons. */
#pages {
  padding-bottom: 64px;
}

#pages .page {
  margin: 0 auto 8px;
}

#pages .textLayer .highlight {
  --highlight-bg-color: rgb(255 196 0 / 35%);
  --highlight-selected-bg-color: rgb(255 123 0 / 50%);
}

.text-pages {
  font:
    1rem / 1.55 Georgia,
    serif;
}

.text-pages section {
  box-sizing: border-box;
  min-height: 100vh;
  margin-bottom: 8px;
  padding: 20px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  tab-size: 4;
}

.text-pages section:empty::before {
  content: 'This page has no readable text.';
  color: var(--soft-ink);
}

/* A table scrolls sideways, and its white ground goes with it. */
.text-pages section.workbook {
  min-width: min-content;
  min-height: 55vh;
  padding: 12px;
  overflow-wrap: normal;
}

.text-pages table {
  border-collapse: collapse;
  font:
    0.875em / 1.4 Poppins,
    sans-serif;
}

.text-pages caption::before {
  content: attr(data-name);
  display: block;
  padding-bottom: 8px;
  font-size: 1.15em;
  text-align: left;
}

.text-pages td {
  padding: 6px 8px;
  border: 1px solid var(--line);
  vertical-align: top;
}

.text-pages td.wordy {
  min-width: 14em;
}

mark {
  background: var(--passage);
  color: inherit;
}

mark.selected {
  background: var(--accent);
  color: #1a1a1a;
}

.passage-layer {
  position: absolute;
  inset: 0;
  z-index: 1;
  mix-blend-mode: multiply;
  pointer-events: none;
}

.passage-layer mark {
  position: absolute;
  box-shadow: 0 0 0 2px var(--passage);
}

#waiting {
  position: absolute;
  inset: 0 0 auto;
  z-index: 2;
  margin: 0;
  padding: 8px 12px;
  background: var(--passage);
}
