:root {
  color-scheme: light dark;
}

body {
  background-color: rgb(var(--background));
  color: rgb(var(--foreground));
}

/* :where gives it no weight, so that any class can restyle the ring. */
:where(:focus-visible) {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 2px;
}
