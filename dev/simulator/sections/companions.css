.panel .companion-widget {
  display: grid;
  padding: 26px 14px 12px;
  border-radius: 18px;
  color: #0d0d0d;
  font: 18px/24px Manrope-ExtraBold;
  text-align: left;
  overflow-wrap: anywhere;
}
.panel .companion-widget[data-empty='true'] {
  background: #1a1a1c;
  color: #fff;
}
.companion-widget small {
  font: 11px/16px Manrope-Bold;
  letter-spacing: 0.7px;
  text-transform: uppercase;
  opacity: 0.75;
}

.companion-place {
  overflow-wrap: anywhere;
}
.companion-place code {
  font-family: JetBrainsMono-Bold;
  text-align: right;
}

.companion-payload summary {
  color: var(--muted);
  cursor: pointer;
}
.companion-payload pre {
  max-height: 220px;
  margin-top: 6px;
  padding: 8px;
  border-radius: 8px;
  background: var(--control);
  font-size: 11px;
  line-height: 15px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  overflow-y: auto;
}
