/** Removes case and accents, and equates the apostrophe that iOS types with the ASCII one. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/** Compares by code unit, which orders ids, ISO dates and folded text. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Replaces half an emoji, which has no UTF-8 encoding, with U+FFFD. */
export function replaceUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
    match.length === 2 ? match : '\uFFFD',
  );
}
