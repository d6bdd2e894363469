// Each command takes the text and its selection, `{start, end}`, and returns the new text.

const TABLE_TEMPLATE = '| Heading | Heading |\n| --- | --- |\n| Text | Text |';
const LINE_MARKER_PATTERN = /^(?:- |\d+\. |> (?![=.\d]))/;

/** Wraps each selected line, or else `placeholder`, in `marker`. */
export function wrapSelection(text, { start, end }, marker, placeholder) {
  const selectedText = text.slice(start, end) || placeholder;
  // Markdown ignores a marker that has a space on its inner side.
  const wrappedText = selectedText.replace(
    /\S(?:.*\S)?/g,
    words => `${marker}${words}${marker}`,
  );
  return text.slice(0, start) + wrappedText + text.slice(end);
}

/** Starts each selected line with `getMarker(lineIndex)`, or removes that marker if every line has it. */
export function toggleLineMarkers(text, { start, end }, getMarker) {
  const firstIndex = text.slice(0, start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', Math.max(start, end - 1));
  const lastIndex = lineBreakIndex < 0 ? text.length : lineBreakIndex;
  const lines = text.slice(firstIndex, lastIndex).split('\n');
  const hasMarkers = lines.every(
    (line, index) => line.match(LINE_MARKER_PATTERN)?.[0] === getMarker(index),
  );
  const markedLines = lines.map(
    (line, index) =>
      (hasMarkers ? '' : getMarker(index)) +
      line.replace(LINE_MARKER_PATTERN, ''),
  );
  return (
    text.slice(0, firstIndex) + markedLines.join('\n') + text.slice(lastIndex)
  );
}

/** Adds a table after the line that the selection ends on. */
export function insertTable(text, { end }) {
  const lineBreakIndex = text.indexOf('\n', end);
  const insertionIndex = lineBreakIndex < 0 ? text.length : lineBreakIndex;
  return [
    text.slice(0, insertionIndex).trimEnd(),
    TABLE_TEMPLATE,
    text.slice(insertionIndex).trimStart(),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Links the selected words, or else the title, to the content `item`. */
export function insertItemLink(text, { start, end }, item) {
  const label = (text.slice(start, end) || item.title).replace(
    /[[\]\\]/g,
    '\\$&',
  );
  return `${text.slice(0, start)}[${label}](item:${item.id})${text.slice(end)}`;
}
