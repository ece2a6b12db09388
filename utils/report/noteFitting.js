import { PAGE_LAYOUT } from "./pageLayout";

const LINE_WIDTH_EM = PAGE_LAYOUT.noteWidth / PAGE_LAYOUT.fontSize;
const SPACE_WIDTH_EM = 0.28;
const SYMBOL_WIDTH_EM = 1.4;

// Text cannot be measured before it is printed. These are upper bounds for Helvetica and Roboto.
const CHARACTER_WIDTHS = [
  { pattern: /[fijlrt.,:;!'’]/, widthEm: 0.35 },
  { pattern: /[mwMW]/, widthEm: 0.95 },
  { pattern: /[a-z0-9]/, widthEm: 0.58 },
  { pattern: /[A-Z]/, widthEm: 0.78 },
  { pattern: /[!-\u06ff\u3040-\ud7a3]/, widthEm: 1.05 },
];

/** Returns the newest of checkIns, newest first, whose notes fit in availableHeight pixels. */
export function selectFittingNotes(checkIns, availableHeight) {
  const selectedCheckIns = [];
  let height = 0;

  for (const checkIn of [...checkIns].reverse()) {
    height += estimateLineCount(checkIn.note) * PAGE_LAYOUT.lineHeight + PAGE_LAYOUT.noteSpacing;

    if (height > availableHeight) {
      break;
    }

    selectedCheckIns.push(checkIn);
  }

  return selectedCheckIns;
}

function estimateLineCount(note) {
  let lineCount = 1;
  let offsetEm = 0;

  for (const word of note.split(/[ \t\r\n]+/)) {
    const widths = Array.from(word, getCharacterWidth);
    const wordWidth = widths.reduce((sum, width) => sum + width, 0);

    if (offsetEm > 0 && offsetEm + wordWidth > LINE_WIDTH_EM) {
      lineCount += 1;
      offsetEm = 0;
    }

    // A word that is wider than the line breaks between characters.
    for (const width of widths) {
      if (offsetEm + width > LINE_WIDTH_EM) {
        lineCount += 1;
        offsetEm = 0;
      }

      offsetEm += width;
    }

    offsetEm += SPACE_WIDTH_EM;
  }

  return lineCount;
}

function getCharacterWidth(character) {
  return (
    CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? SYMBOL_WIDTH_EM
  );
}
