@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f8fafc;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Two colours, so that the ring shows on white cards and on blue headers. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #3b82f6;
  outline-offset: 2px;
  box-shadow: 0 0 0 2px #ffffff;
}

@media (hover: hover) {
  :is(
      button,
      [role='link'],
      [role='tab'],
      [role='radio'],
      [role='checkbox']
    ):not([aria-disabled='true']):hover {
    filter: brightness(0.96);
  }
}

/* The box round a text input changes its border instead. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

input[role='switch'] {
  min-height: 44px;
  margin-block: auto;
}

/* A covered screen must keep its size, or FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Grows with its text, as a multi-line input does on a phone. */
textarea {
  field-sizing: content;
}
