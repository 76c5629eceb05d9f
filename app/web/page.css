@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #f0f2f6;
  overflow: hidden;
}
#root {
  display: flex;
}
/* Under `display: none` the list's rows measure nothing, and it draws them all to fill itself. */
#root [style*='display: none']:has(#bid-list) {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
.lucide {
  flex: none;
}
#bid-list div {
  reading-flow: source-order;
}
:focus-visible {
  outline: 2px solid #1b4fb8;
  outline-offset: 1px;
}
/* A field's frame shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
