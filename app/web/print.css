@page {
  margin: 0.5in;
}
body {
  max-width: 7.2in;
  margin: 0 auto;
  padding: 20px;
  color: #2d2d2d;
  font:
    10.5pt/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
button {
  width: 100%;
  min-height: 52px;
  margin-bottom: 16px;
  border: 0;
  border-radius: 15px;
  background: #2d2d2d;
  color: #fff;
  font: inherit;
  font-size: 16px;
}
h1 {
  margin: 0;
  font-size: 1.45em;
}
h2 {
  margin: 0.9em 0 0.3em;
  border-bottom: 2px solid #ff7b00;
  font-size: 1.1em;
}
p {
  margin: 0.2em 0;
  color: #4f4f4f;
}
label {
  display: flex;
  align-items: baseline;
  gap: 0.5em;
  margin: 0.3em 0;
}
input {
  flex: none;
  accent-color: #2d2d2d;
}
footer {
  margin-top: 1em;
  font-size: 0.85em;
}
@media print {
  body {
    width: 7.2in;
    padding: 0;
  }
  button {
    display: none;
  }
  article {
    font-size: var(--size-to-fit);
  }
}
