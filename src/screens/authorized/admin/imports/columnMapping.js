/** A mapping has an entry for every field: the index of its column, or null. */

const ALPHABET_LENGTH = 26;

export const readMapping = result =>
  Object.fromEntries(
    result.fields.map(field => [field.key, field.columnIndex]),
  );

/** Gives the column to `fieldKey` alone; a key that names no field leaves it unused. */
export function assignColumn(mapping, columnIndex, fieldKey) {
  return Object.fromEntries(
    Object.entries(mapping).map(([key, index]) => {
      if (key === fieldKey) {
        return [key, columnIndex];
      }
      return [key, index === columnIndex ? null : index];
    }),
  );
}

/** 0 is "A" and 26 is "AA". */
function getColumnLetters(index) {
  const prefix =
    index >= ALPHABET_LENGTH
      ? getColumnLetters(Math.floor(index / ALPHABET_LENGTH) - 1)
      : '';
  return prefix + String.fromCharCode(65 + (index % ALPHABET_LENGTH));
}

/** Returns the columns that hold anything, each with the `field` that reads it, if any. */
export function listColumns({ columns, fields }, mapping) {
  return columns
    .map(({ header, sample }, index) => ({
      id: String(index),
      index,
      name: header || `Column ${getColumnLetters(index)}`,
      sample,
      isEmpty: !header && !sample,
      field: fields.find(field => mapping[field.key] === index),
    }))
    .filter(column => !column.isEmpty);
}
