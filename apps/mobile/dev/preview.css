/* On a phone SVG text uses the system font; a browser's default is a serif. */
svg text {
  font-family: Roboto, system-ui, sans-serif;
}
