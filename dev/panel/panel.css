/* In pixels, so that the phone's text size leaves the panel alone. */
.dev-panel,
.dev-away {
  color: var(--dev-text);
  font:
    13px/1.35 system-ui,
    sans-serif;
}

:where(.dev-panel, .dev-away) :is(button, input, select):not([hidden]) {
  min-height: 30px;
  padding: 4px 9px;
  border: 0;
  border-radius: 7px;
  background: var(--dev-fill);
  color: var(--dev-text);
  font: inherit;
  cursor: pointer;
}

:is(.dev-drawer, .dev-away) button:hover {
  background: var(--dev-line);
}

.dev-groups {
  columns: 310px 2;
  column-gap: 10px;
}

.dev-group {
  display: flex;
  flex-direction: column;
  gap: 5px;
  margin-bottom: 10px;
  padding: 10px 12px 12px;
  border-radius: 12px;
  background: var(--dev-surface);
  break-inside: avoid;
}

.dev-group h2 {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.dev-group :is(h2, p),
.dev-alert small {
  color: var(--dev-muted);
}

.dev-time {
  font-size: 18px;
  font-variant-numeric: tabular-nums;
}

.dev-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

.dev-actions:empty {
  display: none;
}

.dev-actions button {
  flex: auto;
}

.dev-choice {
  display: flex;
  align-items: center;
  gap: 5px;
}

.dev-choice > :first-child {
  flex: 1;
  min-width: 0;
}

.dev-choice select {
  width: 165px;
}

.dev-alerts {
  display: grid;
  gap: 6px;
  margin-bottom: 8px;
  overflow-y: auto;
}

.dev-group .dev-alerts {
  max-height: 150px;
  margin: 0;
}

.dev-alerts .dev-alert {
  height: max-content;
  padding: 8px 12px;
  border-radius: 12px;
  text-align: left;
}

.dev-alert small {
  display: block;
  font-size: 11px;
}

.dev-panel .dev-hide {
  width: 100%;
  min-height: 44px;
  border-radius: 12px;
  background: var(--dev-surface);
}
