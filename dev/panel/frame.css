/*
 * Where the phone's screen and the panel sit. The <html> element itself is the
 * screen, because the safe-area library takes the app's frame from it.
 * Each :has() names its depth, so that no change in the app starts a search.
 * No :has() rule targets `*`: every DOM insertion would restyle the whole page.
 */
html:has(> body > * > .dev-panel) {
  --dev-handle: 24px;
  --dev-corner: 0px;
  position: relative;
  height: calc(100% - var(--dev-handle));
  margin-top: var(--dev-handle);
  background: var(--dev-desk);
}

/* Keeps what the app positions as fixed, such as toasts, on the screen. */
html:has(> body > * > .dev-panel) #root {
  contain: paint;
  border-radius: var(--dev-corner);
  transition: scale 200ms;
}

html:has(> body > * > .dev-panel) body {
  border-radius: var(--dev-corner);
  background: var(--dev-fill);
}

.dev-panel .dev-handle {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: var(--dev-handle);
  padding: 0 16px;
  border-radius: 0;
  background: var(--dev-desk);
  font-size: 12px;
  outline-offset: -2px;
}

.dev-handle span::after {
  content: ' ▾' / '';
}

.dev-handle[aria-expanded='true'] span::after {
  content: ' ▴' / '';
}

.dev-drawer {
  position: fixed;
  z-index: 2;
  inset: var(--dev-handle) 0 0;
  padding: 12px;
  overflow-y: auto;
  background: var(--dev-desk);
}

.dev-handle[aria-expanded='false'] + .dev-drawer {
  display: none;
}

@media (min-width: 900px) and (orientation: landscape) and (not (pointer: coarse)) {
  html:has(> body > * > .dev-panel) {
    --dev-corner: 28px;
    --dev-left: max(40px, 50vw - 570px);
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 var(--dev-left);
  }

  html:has(> body > * > .dev-panel) body {
    box-shadow:
      0 0 0 9px #0c0a09,
      0 0 0 11px #6b6560;
  }

  .dev-panel :is(.dev-handle, .dev-hide) {
    display: none;
  }

  .dev-panel .dev-handle + .dev-drawer {
    display: block;
    inset: 0 0 0 calc(var(--dev-left) + 420px);
    align-content: safe center;
    max-width: 740px;
  }
}

.dev-away {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 56px 16px 28px;
  border-radius: var(--dev-corner);
  text-align: center;
}

.dev-home {
  background: linear-gradient(#1d2650, #55427a 60%, #b5604a);
}

.dev-home > :is(p, time) {
  color: #fff;
  font-size: 17px;
}

.dev-home > time {
  margin-bottom: 24px;
  font-size: 72px;
  font-weight: 300;
}

.dev-away .dev-launcher {
  flex: none;
  min-height: 48px;
  margin: auto auto 0;
  padding: 0 24px;
  border-radius: 24px;
  font-weight: 600;
}

body:has(> * > .dev-switcher) #root {
  --dev-corner: 28px;
  scale: 0.72;
  box-shadow: 0 8px 40px rgb(0 0 0 / 35%);
}

/* What each system does to an app that has asked to be hidden. */
body:has(> * > [data-shield]) #root::after {
  content: '';
  position: absolute;
  inset: 0;
  backdrop-filter: blur(24px);
}

body:has(> * > [data-shield='android']) #root::after {
  background: var(--dev-fill);
}
