:root {
  color-scheme: light dark;
}

body {
  /* The same list as react-native-web gives to text, for what the browser draws itself. */
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  background-color: rgb(var(--background));
  color: rgb(var(--foreground));
}

/* :where gives it no weight, so that any class can restyle the ring. */
:where(:focus-visible) {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 2px;
}
