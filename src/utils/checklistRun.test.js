import { isRunStale } from './checklistRun';

const HOUR_MS = 3_600_000;

test.each([
  [null, false],
  [17 * HOUR_MS, false],
  [16 * HOUR_MS, true],
])('at hour 24, isRunStale for startedAt %p is %p', (startedAt, expected) => {
  expect(isRunStale({ startedAt }, 24 * HOUR_MS)).toBe(expected);
});
