.simulator {
  --page: light-dark(#e4e7eb, #17191c);
  --card: light-dark(#fff, #22252a);
  --control: light-dark(#f0f2f4, #31353c);
  --muted: light-dark(#55627a, #a6aebb);

  color-scheme: light dark;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 44px;
  height: 100dvh;
  padding: 20px 28px;
  background: var(--page);
  color: light-dark(#0d0d0d, #fff);
  font:
    13px/18px Manrope-Medium,
    sans-serif;
}

.panel {
  flex: 0 1 640px;
  height: min(860px, 100%);
  overflow-y: auto;
  scrollbar-width: thin;
}
.panel header {
  padding: 0 4px 14px;
}
.panel h1 {
  font: 22px/30px Manrope-ExtraBold;
  letter-spacing: -0.6px;
}
.panel p {
  color: var(--muted);
  overflow-wrap: anywhere;
}
.panel a {
  text-decoration: underline;
}
.panel :is(select, textarea, input[type='text']) {
  padding: 5px 8px;
  border-radius: 8px;
  background: var(--control);
}
.panel input[type='checkbox'] {
  width: 17px;
  height: 17px;
  accent-color: #f7c645;
}

.panel-sections {
  columns: 280px;
  column-gap: 12px;
}
.panel-section {
  display: grid;
  gap: 7px;
  margin-bottom: 12px;
  padding: 13px 14px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
.panel-section h2 {
  color: var(--muted);
  font: 11px/16px Manrope-Bold;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}
.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  max-height: 170px;
  overflow-y: auto;
}
.panel-actions button {
  padding: 6px 11px;
  border-radius: 15px;
  background: var(--control);
  font-family: Manrope-Bold;
  overflow-wrap: anywhere;
}
.panel-actions button:hover {
  background: #f7c645;
  color: #0d0d0d;
}

.panel-toggle {
  display: none;
}

@media (max-width: 760px) {
  .simulator {
    padding: 0;
  }
  .panel {
    position: fixed;
    inset: 0;
    height: auto;
    padding: 56px 12px 12px;
    background: var(--page);
  }
  .panel[data-open='false'] {
    display: none;
  }
  .panel-toggle {
    position: fixed;
    top: 13px;
    z-index: 1;
    display: block;
    padding: 5px 16px;
    border-radius: 14px;
    background: #000;
    color: #c9ced6;
    font: 11px/18px Manrope-Bold;
  }
}
