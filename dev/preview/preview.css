/* react-native-web colours the thumb of a checked Switch teal and ignores thumbColor. Phones use thumbColor. */
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: #fffdf8 !important;
}
