/* react-native-web ignores `maxFontSizeMultiplier`; these rules apply it. */
.phone {
  --limited-rem: min(1rem, 1.4 * 16px);
}
.phone .text-brand {
  font-size: calc(2.5 * var(--limited-rem));
  line-height: calc(3 * var(--limited-rem));
}
.phone .text-display {
  font-size: calc(2 * var(--limited-rem));
  line-height: calc(2.5 * var(--limited-rem));
}
.phone .text-heading {
  font-size: calc(1.625 * var(--limited-rem));
  line-height: calc(2 * var(--limited-rem));
}
.phone .text-card-title {
  font-size: calc(1.375 * var(--limited-rem));
  line-height: calc(1.75 * var(--limited-rem));
}
.phone .text-title {
  font-size: calc(1.125 * var(--limited-rem));
  line-height: calc(1.5 * var(--limited-rem));
}
.phone [role='tab'] .text-badge {
  font-size: calc(0.75 * var(--limited-rem));
  line-height: calc(1 * var(--limited-rem));
}

/* It also reports a constant `fontScale`, on which `OptionalContent` depends. */
.phone {
  container-type: inline-size;
}
@container (width < 13.75rem) {
  .phone [data-testid='optional-content'] {
    display: none;
  }
}
