@import '@fontsource-variable/inter';
@import '@fontsource-variable/jetbrains-mono';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Bundled stand-ins for a phone's system fonts, the same on every computer. */
body *:not([style*='MaterialDesignIcons']) {
  font-family: 'Inter Variable', sans-serif !important;
}

body *[style*='monospace'],
body *[style*='monospace'] span {
  font-family: 'JetBrains Mono Variable', monospace !important;
  font-variant-ligatures: none;
}

* {
  scrollbar-width: none;
}

html {
  display: grid;
  place-items: center;
  height: 100%;
  background: #64748b;
}

/* `contain` keeps modals, which are fixed children of body, inside the frame. */
body {
  contain: strict;
  width: min(390px, 100vw);
  height: min(844px, 100vh);
  margin: 0;
}

#root {
  display: flex;
  height: 100%;
}
