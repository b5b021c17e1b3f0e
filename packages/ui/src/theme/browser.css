:root {
  color-scheme: light dark;
}

body {
  background-color: rgb(var(--background));
  color: rgb(var(--foreground));
}

:focus-visible {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 2px;
}
