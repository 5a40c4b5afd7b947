@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

main {
  display: flex;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

/* A multiline input grows from one line, as it does on a phone. */
textarea {
  field-sizing: content;
}

.dimmed {
  filter: brightness(0.4);
}

/* Without this, the browser takes a touch drag for scrolling. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* react-native-safe-area-context reads its insets from the padding of this element. */
body > [style*='safe-area-inset'] {
  padding: 20px 0 0 !important;

  @media (min-width: 375px) and (min-height: 800px) {
    padding: 47px 0 34px !important;
  }

  @media (max-height: 500px) {
    padding: 0 47px 21px !important;
  }

  @media (min-width: 700px) and (min-height: 700px) {
    padding: 24px 0 20px !important;
  }
}

svg text {
  font-family: Roboto, sans-serif;
}

/* On a phone the caret does not take the colour of the text, which can be transparent. */
input,
textarea {
  caret-color: #6366f1;
}
