/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* The app draws a field's focus state itself. */
input,
textarea {
  outline: none;
}

#system-notice {
  position: fixed;
  inset: 45% 32px auto;
  z-index: 10000;
  padding: 20px;
  border-radius: 16px;
  background: rgb(28 28 30 / 94%);
  color: #fff;
  font:
    600 17px/1.4 system-ui,
    sans-serif;
  text-align: center;
  white-space: pre-line;
  overflow-wrap: anywhere;
  pointer-events: none;
}

/* On a phone, the keyboard-aware scroll view keeps the error under a focused field in view. */
input,
textarea {
  scroll-margin-bottom: 80px;
}
