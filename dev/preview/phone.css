@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll bars, and a drag on it selects no text. */
* {
  scrollbar-width: none;
  user-select: none;
}
