@font-face {
  font-family: Manrope-Medium;
  src: url('../../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}
