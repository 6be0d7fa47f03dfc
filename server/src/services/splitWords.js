// Decomposition can lengthen text past PostgreSQL's limit of 2 kB for a search term.
const MAX_TEXT_LENGTH = 160;

/** Splits text into lower-case runs of letters or digits: "Öhlins RXF36" gives ohlins, rxf and 36. */
export function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .slice(0, MAX_TEXT_LENGTH);
  return plainText.match(/\p{Letter}+|\p{Number}+/gu) ?? [];
}
