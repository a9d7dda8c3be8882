* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: radial-gradient(ellipse at 50% 0, var(--header), var(--page) 75%) fixed var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    sans-serif;
  scrollbar-color: var(--outline) transparent;
  -webkit-font-smoothing: antialiased;
}

button {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}
h2 {
  color: var(--onHeaderMuted);
  font-size: 13px;
  font-weight: 600;
}
p {
  color: var(--onHeaderMuted);
}
strong {
  display: block;
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
section {
  display: grid;
  gap: 8px;
}

.card {
  border-radius: 12px;
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--line);
}

.page {
  display: flex;
  justify-content: center;
  height: 100dvh;
  overflow: hidden;
}

.controls,
.labels {
  display: grid;
  align-content: safe center;
  gap: 20px;
  padding: 24px;
}

.sides {
  order: -1;
  display: flex;
  flex-direction: column;
  flex: 0 1 440px;
  min-width: 310px;
  overflow-y: auto;
}
.labels:has(.next-label) {
  order: -1;
  align-content: start;
  padding-top: max(24px, 50dvh - 424px);
}

.device {
  flex: none;
  align-self: center;
  width: 410px;
  height: min(864px, 100dvh - 32px);
  padding: 10px;
  border-radius: 36px;
  background: var(--ink);
  box-shadow:
    0 0 0 2px var(--outline),
    0 24px 64px var(--scrim);
}

.device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 26px;
  background: var(--header);
}

.drawer-handle {
  display: none;
}

@media (min-width: 740px) {
  [data-wide='true'] .sides {
    flex: 0 0 332px;
  }
  [data-wide='true'] .device {
    flex: 1;
    height: calc(100dvh - 32px);
    margin-right: 16px;
    border-radius: 20px;
  }
  [data-wide='true'] .device iframe {
    border-radius: 10px;
  }
}

/* With room for three columns, the phone stands between the controls and the labels. */
@media (min-width: 1140px) {
  [data-wide='false'] {
    gap: clamp(0px, 2vw - 16px, 24px);
  }
  [data-wide='false'] .sides {
    display: contents;
  }
  [data-wide='false'] .controls {
    order: -1;
    flex: 0 0 332px;
    overflow-y: auto;
  }
  [data-wide='false'] .labels {
    order: 1;
    flex: 0 1 500px;
    overflow-y: auto;
  }
}

/* In a phone-sized window the app fills the page. */
@media (max-width: 739.9px) {
  .device {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
  }
  .device iframe {
    border-radius: 0;
  }
  .sides {
    position: fixed;
    inset: 0;
    background: var(--page);
  }
  [data-drawer-open='false'] .sides,
  .switch[data-name='isWide'] {
    display: none;
  }
  .drawer-handle {
    position: fixed;
    z-index: 1;
    top: 45%;
    right: 0;
    display: block;
    padding: 14px 3px;
    border-radius: 10px 0 0 10px;
    background: var(--accent);
    color: var(--onAccent);
    font-size: 13px;
    font-weight: 600;
    writing-mode: vertical-rl;
  }
}
