@font-face {
  font-family: 'HankenGrotesk-Regular';
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Medium';
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-SemiBold';
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone keeps a covered screen laid out. With `display: none`, a FlashList on it would measure
   zero, re-render in a loop and lose its scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
