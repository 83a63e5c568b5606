@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html {
  height: 100%;
  background: #000;
  color-scheme: dark;
}
body {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
  caret-color: #ff7a33;
}

/*
 * On a phone, a covered screen keeps its layout and is not drawn. In a browser the
 * navigator removes its layout, which makes its lists forget their place and draw every row.
 */
#app div[style*='display: none'],
#app div[style*='z-index: -1'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The body is the phone. Its transform keeps the app's sheets inside the frame. */
@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #0b0b0b;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin-right: 420px;
    border: 10px solid #242424;
    border-radius: 36px;
    transform: translateZ(0);
  }
  #app,
  body > div > div {
    border-radius: 26px;
    overflow: hidden;
  }
  #panel {
    position: fixed;
    top: 0;
    bottom: 0;
    left: calc(100% + 48px);
    display: flex;
    width: 380px;
  }
}
