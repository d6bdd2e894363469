import {
  insertItemLink,
  insertTable,
  toggleLineMarkers,
  wrapSelection,
} from './markdownCommands';

const getNumberMarker = index => `${index + 1}. `;

test('keeps selected spaces outside the emphasis markers', () => {
  expect(
    wrapSelection('give oxygen now', { start: 4, end: 12 }, '**', 'bold'),
  ).toBe('give **oxygen** now');
});

test('inserts the placeholder when nothing is selected', () => {
  expect(wrapSelection('', { start: 0, end: 0 }, '**', 'bold')).toBe(
    '**bold**',
  );
});

test('numbers every selected line', () => {
  expect(
    toggleLineMarkers(
      'Airway\n- Oxygen\nGlucose',
      { start: 2, end: 10 },
      getNumberMarker,
    ),
  ).toBe('1. Airway\n2. Oxygen\nGlucose');
});

test('removes the marker from a line that has it', () => {
  expect(toggleLineMarkers('- Airway', { start: 3, end: 3 }, () => '- ')).toBe(
    'Airway',
  );
});

test('keeps a greater-than sign that starts a line', () => {
  expect(toggleLineMarkers('> 90 mmHg', { start: 0, end: 0 }, () => '- ')).toBe(
    '- > 90 mmHg',
  );
});

test('inserts a table without splitting the current line', () => {
  expect(insertTable('Sizes\nEnd', { end: 2 })).toMatch(
    /^Sizes\n\n\|[^]*\|\n\nEnd$/,
  );
});

test('escapes brackets in a linked title', () => {
  expect(
    insertItemLink(
      'See ',
      { start: 4, end: 4 },
      { id: 'a', title: 'Pain [adult]' },
    ),
  ).toBe('See [Pain \\[adult\\]](item:a)');
});
