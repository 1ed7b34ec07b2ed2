* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible,
.picker:has(:focus-visible) {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  max-width: 672px;
  margin: auto;
  padding: 16px 16px 64px;
}

h1,
dialog h2 {
  font:
    700 1.875rem/1.2 Ubuntu,
    system-ui,
    sans-serif;
}

h1:focus-visible {
  outline: none;
}

button,
input {
  border: 0;
  color: inherit;
  font: inherit;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--hint);
  border-radius: 8px;
  background: var(--card);
}

::placeholder {
  color: var(--hint);
}

progress {
  width: 100%;
  accent-color: var(--primary);
}

button,
.button {
  cursor: pointer;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  max-width: 100%;
  min-height: 44px;
  padding: 10px 20px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--onTint);
  font-weight: 600;
  text-decoration: none;

  &.filled {
    background: var(--primary);
    color: var(--onPrimary);
  }

  &:active {
    scale: 0.95;
  }

  &:disabled {
    opacity: 0.5;
  }
}

.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--card);
}

.label {
  display: block;
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.hint {
  color: var(--hint);
  font-size: 0.875rem;
}

.note {
  padding: 24px;
  color: var(--muted);
  text-align: center;
}

.problem {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--dangerTint);
  color: var(--danger);
}

/* Out of the layout, yet still there for a screen reader to hear it change. */
.problem:empty,
.note:empty {
  position: absolute;
  padding: 0;
}

.words {
  display: grid;
  flex: 1;
  gap: 2px;
}

.tag {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--skeleton);
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;

  &.ready {
    background: var(--primary);
    color: var(--onPrimary);
  }

  &.opened,
  &.complete,
  &.cameTrue {
    background: var(--successTint);
    color: var(--success);
  }
}
