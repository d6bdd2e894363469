@font-face {
  font-family: Lato-Regular;
  src: url(/fonts/Lato-Regular.ttf);
}

@font-face {
  font-family: Lato-Bold;
  src: url(/fonts/Lato-Bold.ttf);
}

@font-face {
  font-family: Lato-Black;
  src: url(/fonts/Lato-Black.ttf);
}

@font-face {
  font-family: Lato-Italic;
  src: url(/fonts/Lato-Italic.ttf);
}

@font-face {
  font-family: Lato-BoldItalic;
  src: url(/fonts/Lato-BoldItalic.ttf);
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

/* A phone draws no ring around a focused field and no scroll bar track. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

@media (width > 1000px) {
  html {
    background: #d8dbe0;
  }

  /* The transform confines fixed-position sheets to the column. */
  body {
    width: 420px;
    margin: 0 auto;
    transform: translateZ(0);
  }
}

.system-notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 16px;
  background: #1a1a1a;
  color: #fff;
  font: 14px system-ui;
  white-space: pre-line;
  pointer-events: none;
}

.date-time-input {
  display: flex;
  flex-direction: column;
  gap: 4px;
  font: 14px Lato-Regular;
}

.date-time-input input {
  box-sizing: border-box;
  width: 100%;
  height: 56px;
  padding: 0 16px;
  border: 1px solid;
  border-color: inherit;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: 16px Lato-Regular;
}

.pdf-view {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
}

.pdf-view > div {
  box-sizing: border-box;
  height: 100%;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout, as on a phone. Under `display: none`
 * FlashList measures every row as 0 high, and so renders all of them.
 */
[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
