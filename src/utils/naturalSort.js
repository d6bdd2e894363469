const NUMBER_WIDTH = 12;

// Intl.Collator would cross into native code for every comparison on Hermes.
const getSortKey = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));

/** Returns a copy sorted by `getText`, ignoring case and accents, with M-2 before M-10. */
export function sortNaturally(values, getText = value => value) {
  return values
    .map(value => ({ value, key: getSortKey(getText(value)) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ value }) => value);
}
