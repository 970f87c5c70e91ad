/** Removes the invisible characters that pasted text can hold, and replaces full-width and other compatibility forms. */
export function normalizeTypedText(text) {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

/** For a code or number that is written in groups. */
export function removeSeparators(text) {
  return normalizeTypedText(text).replace(/[\s\p{Pd}]/gu, '');
}
