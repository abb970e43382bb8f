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

/* A phone draws no focus ring around a text field. */
input[dir] {
  outline: none;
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

/* `?insets` simulates a phone's screen. Phones shorter than 700 points have only a status bar. */
html.has-insets {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
html.has-insets body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html.has-insets * {
  scrollbar-width: none;
}

@media (min-height: 700px) {
  html.has-insets {
    --inset-top: 54px;
    --inset-bottom: 34px;
  }

  /* The camera cutout and the home indicator. */
  html.has-insets::before,
  html.has-insets::after {
    content: '';
    position: fixed;
    z-index: 10000;
    left: 50%;
    translate: -50%;
    border-radius: 18px;
    pointer-events: none;
  }

  html.has-insets::before {
    top: 11px;
    width: 116px;
    height: 33px;
    background: #000;
  }

  html.has-insets::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #7d756c;
  }
}
