/* The app passes --background, --text and --accent, so the page follows its theme. */
html {
  background: var(--background);
  color: var(--text, transparent);
  font-size: 17px;
  /* Follows the text size on iOS, where it is 17px by default. Android ignores it and scales all text itself. */
  font: -apple-system-body;
  -webkit-text-size-adjust: 100%;
}

body {
  font:
    0.88rem/1.45 system-ui,
    sans-serif;
  margin: 0;
}

#content:not(:empty) {
  padding: 16px 16px 64px;
}

#status {
  margin: 0;
  padding: 0 24px 24px;
  text-align: center;
}

#content:empty + #status {
  padding: 36vh 24px 0;
}

#status:empty {
  display: none;
}

#retry:not([hidden]) {
  display: block;
  min-height: 44px;
  margin: 0 auto;
  padding: 0 24px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 700;
}

#page-indicator {
  position: fixed;
  top: 24px;
  right: 24px;
  margin: 0;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--background);
  font-size: 12px;
  font-weight: 600;
}

pre {
  margin: 0;
  font:
    0.82rem/1.5 ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.page {
  position: relative;
  margin-bottom: 12px;
  overflow: hidden;
  border-radius: 8px;
  background: white;
  color: dimgray;
}

.page p {
  margin-top: 30%;
  text-align: center;
}

.page canvas,
.text-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

/* Invisible text over the canvas, for selection and screen readers. pdf.js sets the variables of each span. */
.text-layer :is(span, br) {
  position: absolute;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height));
  line-height: 1;
  white-space: pre;
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}
