/** Control characters, soft hyphens, zero-width spaces, direction marks and byte order marks. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
/** Joiners and variation selectors are invisible too, but emoji and some scripts need them. */
const SHAPING_CHARACTERS = /[\u200c\u200d]|[\ufe00-\ufe0f]/g;
/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar. */
const DIGIT_ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];
const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/[\u3002\u066b]/g, "."],
  [/[\u2010-\u2015\u2212]/g, "-"],
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = DIGIT_ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Removes what a paste from a web page, a document or a messenger adds unseen. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

/** For addresses and numbers: trims, and converts full-width forms and other scripts' digits to ASCII. */
export function normalizeTechnicalText(text: string): string {
  const visibleText = removeInvisibleCharacters(text).replace(SHAPING_CHARACTERS, "").normalize("NFKC");
  return ASCII_EQUIVALENTS.reduce((result, [pattern, ascii]) => result.replace(pattern, ascii), visibleText)
    .replace(/[^ -~]/g, toAsciiDigit)
    .trim();
}

/** For names and labels: one line with single spaces and composed accents. Empty when nothing is visible. */
export function normalizeDisplayText(text: string): string {
  const line = removeInvisibleCharacters(text).normalize("NFC").replace(/\s+/g, " ").trim();
  return normalizeTechnicalText(line) === "" ? "" : line;
}
