html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* The dark theme's background, shown until the app renders. */
  background: #17181a;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The colours below keep a contrast of 3:1 on the surfaces of both themes. */

* {
  scrollbar-width: thin;
  scrollbar-color: #7d838b transparent;
}

/* Drawn inside the control, since cards and lists clip their content. */
:focus-visible {
  outline: 2px solid #0d9488;
  outline-offset: -2px;
}

/* A text field draws its focus on its own border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* A click would leave a caret in the label. Once its screen is covered, the browser searches the whole page for another position. */
button,
[role='tab'],
[role='radio'],
[role='checkbox'],
[role='switch'] {
  -webkit-user-select: none;
  user-select: none;
}

::selection {
  background: rgb(13 148 136 / 40%);
}
