.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  overflow: clip;
  border-radius: 46px;
  background: #0d0d0d;
  isolation: isolate;
  box-shadow:
    0 0 0 8px #0d0d0d,
    0 0 0 9px #4a4f57,
    0 24px 60px rgb(0 0 0 / 25%);
  user-select: none;
}
.phone :is(input, textarea) {
  outline: none;
}
/* A phone's multiline input grows with its text. */
.phone textarea {
  field-sizing: content;
}
.phone * {
  scrollbar-width: none;
}
/* A browser scrolls a hidden overflow to a focused field; a phone does not. */
.phone [style*='overflow: hidden'] {
  overflow: clip !important;
}
.phone-app {
  position: absolute;
  inset: 0;
  display: flex;
}

.system-bars {
  position: absolute;
  inset: 0;
  color: #0d0d0d;
  pointer-events: none;
}
.system-bars[data-dark='true'] {
  color: #fff;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 16px 28px 0 36px;
  font: 15px Manrope-ExtraBold;
}
.status-bar span {
  margin-right: auto;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 84px 16px 48px;
  color: #fff;
  font-size: 17px;
  background: #11131a linear-gradient(#2a3042, #11131a);
}
.home-screen time {
  margin-bottom: 24px;
  font: 80px/1 Manrope-Bold;
  letter-spacing: -3px;
}
.home-app {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin-top: auto;
  font-size: 13px;
}

.notification {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 12px 14px;
  border-radius: 18px;
  background: rgb(140 146 160 / 22%);
  font-size: 14px;
  line-height: 19px;
  text-align: left;
}
.notification span {
  flex: 1;
  overflow-wrap: anywhere;
}
.notification strong {
  display: block;
  font-family: Manrope-Bold;
  font-weight: normal;
}
.notification small {
  align-self: flex-start;
  opacity: 0.75;
}

@media (max-width: 760px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}
