#root {
  justify-content: center;
  background: #dddcd6;
}

#phone {
  width: 100%;
  overflow: clip;
  scrollbar-width: none;
}

/* A portrait window keeps its own width, which is how to see the tablet layout. */
@media (orientation: landscape) {
  #phone {
    max-width: 430px;
  }
}

#phone * {
  scrollbar-width: none;
}

/* react-native-safe-area-context measures the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: 24px 0 0 !important;
}

@media (min-height: 800px) {
  body > div[style*='safe-area-inset'] {
    padding: 47px 0 24px !important;
  }
}

/* React Native mirrors the `textAlign` of Text in a right-to-left layout. Browsers do not. */
[dir='rtl'] [style*='text-align: left']:not(input, textarea, [style*='direction: ltr'] *) {
  text-align: right !important;
}

[dir='rtl'] [style*='text-align: right']:not(input, textarea, [style*='direction: ltr'] *) {
  text-align: left !important;
}

/* React Native measures a scroll offset from the left in both directions. Browsers do not. */
[dir='rtl'] [role='radiogroup']:has([aria-checked='true']) {
  direction: ltr;
}

[dir='rtl'] [role='radiogroup']:has([aria-checked='true']) > * {
  min-width: 100%;
  direction: rtl;
}
