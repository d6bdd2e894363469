import { containsValues } from './containsValues';

const STORED = { version: 2, title: 'Mayday', rows: [{ dose: 1, max: null }] };

test.each([
  [{ title: ' Mayday ' }, true],
  [{ rows: [{ dose: 1, max: null }] }, true],
  [{ title: 'Rehab' }, false],
  [{ rows: [] }, false],
  [{ rows: [{ dose: 10 }] }, false],
  [{ rows: [{ dose: null }] }, false],
])('the stored record contains %j: %s', (sent, expected) => {
  expect(containsValues(STORED, sent)).toBe(expected);
});
