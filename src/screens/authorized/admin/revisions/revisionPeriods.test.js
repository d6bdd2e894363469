import { listRevisionsInForce } from './revisionPeriods';

const formatLocalTime = (day, hour) =>
  new Date(2027, 0, day, hour).toISOString();

// Version 2 replaced version 1 at 07:00 on the 10th, and was withdrawn on the 20th.
const REVISIONS = [
  { version: 4, publishedAt: formatLocalTime(25, 0), endedAt: null },
  {
    version: 2,
    publishedAt: formatLocalTime(10, 7),
    endedAt: formatLocalTime(20, 0),
  },
  {
    version: 1,
    publishedAt: formatLocalTime(2, 23),
    endedAt: formatLocalTime(10, 7),
  },
];

test.each([
  [1, []],
  [2, [1]],
  [10, [2, 1]],
  [20, []],
  [31, [4]],
])('on day %i the versions in force are %j', (day, expectedVersions) => {
  const revisions = listRevisionsInForce(REVISIONS, new Date(2027, 0, day, 12));

  expect(revisions.map(({ version }) => version)).toEqual(expectedVersions);
});
