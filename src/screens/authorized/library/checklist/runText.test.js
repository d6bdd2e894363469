import { formatRunReport } from './runText';

const getTime = minute => new Date(2027, 0, 4, 6, minute).getTime();

test('reports each check with its time, and each problem with its note', () => {
  const run = {
    title: 'SCBA daily check',
    version: 3,
    items: [
      { id: 'a', text: 'Cylinder is full' },
      { id: 'b', text: 'Straps intact' },
    ],
    checkTimesByItemId: { a: getTime(51), b: getTime(52) },
    problemNotesByItemId: { b: 'Left strap frayed' },
    startedAt: getTime(51),
    completedAt: getTime(53),
  };
  expect(formatRunReport(run, 'Sam Ortega').split('\n')).toEqual([
    'SCBA daily check (version 3)',
    'Checked by Sam Ortega',
    'Started Jan 4, 2027, 06:51',
    'Completed Jan 4, 2027, 06:53',
    '1 problem',
    '',
    '06:51 OK: Cylinder is full',
    '06:52 PROBLEM: Straps intact – Left strap frayed',
  ]);
});
