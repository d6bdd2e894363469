/** Splits `items` into rows of `rowLength`. The last row may be shorter. */
export function splitIntoRows(items, rowLength) {
  return Array.from(
    { length: Math.ceil(items.length / rowLength) },
    (_, rowIndex) =>
      items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}
