:root {
  color-scheme: light dark;
  --dev-text: #1c1917;
  --dev-muted: #57534e;
  --dev-desk: #e4e1de;
  --dev-surface: #fff;
  --dev-fill: #efedeb;
  --dev-line: #d6d3d1;
  --dev-accent: #0a5dc2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --dev-text: #f5f5f4;
    --dev-muted: #b8b2ad;
    --dev-desk: #171514;
    --dev-surface: #242221;
    --dev-fill: #383533;
    --dev-line: #4a4643;
    --dev-accent: #7db7ff;
  }
}

/* On a phone, `maxFontSizeMultiplier` limits how far titles grow. */
.font-title:not([style*='font-size']) {
  zoom: var(--title-zoom);
}

/* In an export, Tailwind's reset outranks `placeholderTextColor`. */
#root ::placeholder {
  color: var(--hint);
}

/* There it also greys an empty field itself, and so its caret. */
#root :placeholder-shown {
  color: var(--ink);
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, a covered screen keeps its layout. Without one, a list measures
   every row as empty and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.dev-viewfinder {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: #000;
}

.dev-viewfinder[data-facing='front'] {
  transform: scaleX(-1);
}

/* Like a phone's, it reads as a date in words until it is being changed. */
.dev-picker {
  position: relative;
  box-sizing: border-box;
  align-content: center;
  max-width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  background: var(--dev-fill);
  color: var(--dev-text);
  font:
    1rem -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.dev-picker::before {
  content: attr(data-text) / '';
}

.dev-picker input {
  position: absolute;
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: 100%;
  padding: inherit;
  border: 0;
  border-radius: inherit;
  background: inherit;
  color: inherit;
  font: inherit;
  opacity: 0;
}

.dev-picker:focus-within input {
  min-width: max-content;
  opacity: 1;
}

.dev-prompt {
  width: 270px;
  margin: auto;
  padding: 20px 0 0;
  border: 0;
  border-radius: 16px;
  background: var(--dev-surface);
  color: var(--dev-text);
  font:
    16px/1.35 system-ui,
    sans-serif;
  text-align: center;
}

.dev-prompt::backdrop {
  background: rgb(0 0 0 / 35%);
}

.dev-prompt h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.dev-prompt p {
  margin: 6px 16px 16px;
  color: var(--dev-muted);
  font-size: 13px;
}

.dev-prompt input {
  width: 140px;
  height: 44px;
  border: 0;
  border-radius: 8px;
  background: var(--dev-fill);
  font-size: 24px;
  letter-spacing: 8px;
  text-align: center;
}

.dev-prompt button {
  display: block;
  width: 100%;
  height: 46px;
  border: 0;
  border-top: 1px solid var(--dev-line);
  background: none;
  color: var(--dev-accent);
  font: inherit;
  outline-offset: -4px;
  cursor: pointer;
}

.dev-prompt button:hover {
  background: var(--dev-fill);
}

/* Only a slow start shows its notice. */
#root:empty::before {
  content: attr(data-notice);
  margin: auto;
  color: var(--dev-muted);
  font-size: 15px;
  animation: dev-appear 200ms 500ms backwards;
}

@keyframes dev-appear {
  from {
    opacity: 0;
  }
}

/* html2canvas finds a font's baseline with an image, which has to be inline. */
body > div > span + img {
  display: inline;
}

/* On a phone, `pointerEvents: 'none'` also disables every descendant. */
#root [style*='pointer-events: none'] * {
  pointer-events: none;
}
