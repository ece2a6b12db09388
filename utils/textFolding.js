const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Characters that Unicode decomposition leaves alone.
const REPLACEMENTS = { "‘": "'", "’": "'", ß: "ss", đ: "d", ı: "i", ł: "l", ø: "o", ς: "σ" };
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Returns text in lower case and without accents, for comparison and search. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }

  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_ACCENT_PATTERN, "")
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character]);
}
