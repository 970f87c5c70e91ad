@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../assets/fonts/Figtree-Bold.ttf');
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
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Two colours, so that the ring shows on light and dark backgrounds. A valid text input has its own. */
#root :focus-visible:where(:not(input, textarea, [tabindex='-1']), [type^='date']),
#root :has(> :is(input:not([type^='date']), textarea):focus-visible[aria-invalid='true']) {
  box-shadow: 0 0 0 2px var(--focus-ring-gap);
  outline: 2px solid var(--focus-ring);
  outline-offset: 2px;
}

/* A ring outside a tab or a scrolling region would be clipped. */
#root :focus-visible:is([role='tab'], div[tabindex='0']:not([role])) {
  box-shadow: none;
  outline-offset: -2px;
}

/* A screen, dialog or field that was given the focus is not a control. */
#root [tabindex='-1']:focus-visible {
  outline: none;
}
