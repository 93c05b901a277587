@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'NotoSans-Regular';
  src: url('../assets/fonts/NotoSans-Regular.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  font-family: 'Inter-Regular', sans-serif;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

.phone-screen,
.phone-screen #root {
  display: flex;
  flex-direction: column;
  /* Not hidden, which focusing an element outside the screen could still scroll. */
  overflow: clip;
}

/* As in React Native, where nothing shrinks by default. */
.phone-screen svg {
  flex-shrink: 0;
}

.phone-screen * {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.phone-screen > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A touch on a drag handle must not scroll its list. */
[aria-label^='Reorder'] {
  touch-action: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

.desktop #root {
  display: grid;
  place-items: center;
  height: auto;
  min-height: 100%;
  background: light-dark(#e4e4e9, #2a2a2e);
}

.desktop iframe {
  width: 390px;
  height: 844px;
  margin: 16px;
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 48px #0003;
}

.notice {
  display: grid;
  flex: 1;
  place-content: center;
  padding: 24px;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog {
  width: 280px;
  border: 0;
  border-radius: 20px;
  text-align: center;
}

dialog button {
  min-width: 96px;
  min-height: 44px;
  font: inherit;
}
