/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, `thumbColor` also applies to a switch that is on. */
div:has(> input[role='switch']) > div:nth-of-type(2) {
  background-color: white !important;
}
