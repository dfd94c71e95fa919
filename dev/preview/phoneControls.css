/* react-native-web draws Switch small and teal. This gives it the size and colours of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
