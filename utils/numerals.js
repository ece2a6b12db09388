// The digit zero of each script that a phone's number pad can type: Arabic, Persian, N'Ko, the
// Indic scripts, Thai, Lao, Tibetan, Myanmar, Khmer, Ol Chiki and full-width.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0x1c50, 0xff10,
];
const DECIMAL_SEPARATOR_PATTERN = /[,٫，．]/g;

/** Returns text trimmed, with ASCII digits and "." as its decimal separator. */
export function normalizeDecimalText(text) {
  return [...text.trim()].map(convertToAsciiDigit).join("").replace(DECIMAL_SEPARATOR_PATTERN, ".");
}

function convertToAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);

  return zero === undefined ? character : String(codePoint - zero);
}
