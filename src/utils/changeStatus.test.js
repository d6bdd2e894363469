import {
  getBaseline,
  getChangeBadge,
  needsAcknowledgement,
} from './changeStatus';

const NOW = Date.parse('2027-01-10T12:00:00Z');

const buildChange = (version, overrides) => ({
  version,
  publishedAt: '2027-01-09T12:00:00.000Z',
  requiresAcknowledgement: false,
  previous: version > 1 ? { version: version - 1, doseRows: [] } : null,
  ...overrides,
});

const buildRequiredChange = (version, overrides) =>
  buildChange(version, { requiresAcknowledgement: true, ...overrides });

describe('getChangeBadge', () => {
  const oldDate = '2026-11-01T00:00:00.000Z';

  test.each([
    ['marks a first version as new', buildChange(1), {}, 'new'],
    ['marks a later version as updated', buildChange(2), {}, 'updated'],
    [
      'skips a new item for its author',
      buildChange(1),
      { memberId: 'author' },
      null,
    ],
    ['gives a draft no badge', null, {}, null],
    ['clears once seen', buildChange(2), { seenVersion: 2 }, null],
    [
      'returns with the next version',
      buildChange(3),
      { seenVersion: 2 },
      'updated',
    ],
    ['expires', buildChange(2, { publishedAt: oldDate }), {}, null],
    [
      'skips a change from before the member joined',
      buildChange(1),
      { joinedAt: '2027-01-10T00:00:00.000Z' },
      null,
    ],
    [
      'stays until a required change is acknowledged',
      buildRequiredChange(2, { publishedAt: oldDate }),
      { seenVersion: 2 },
      'updated',
    ],
    [
      'clears once acknowledged on another device',
      buildRequiredChange(2),
      { acknowledgedVersion: 2 },
      null,
    ],
  ])('%s', (_, change, reader, expected) => {
    expect(getChangeBadge({ change, updatedBy: 'author' }, reader, NOW)).toBe(
      expected,
    );
  });
});

describe('an unread required change followed by a minor edit', () => {
  const item = {
    earlierUnreadChanges: [buildRequiredChange(2)],
    change: buildChange(3),
  };

  test('still needs an acknowledgement', () => {
    expect(needsAcknowledgement(item, 1)).toBe(true);
  });

  test('is covered by acknowledging the current version', () => {
    expect(needsAcknowledgement(item, 3)).toBe(false);
  });

  test('is part of the comparison', () => {
    expect(getBaseline(item).version).toBe(1);
  });
});

test('an unread first version does not hide the latest difference', () => {
  const item = {
    earlierUnreadChanges: [buildRequiredChange(1)],
    change: buildChange(5),
  };

  expect(getBaseline(item).version).toBe(4);
});

describe('the doses of the baseline', () => {
  /** An item at version 3 whose one dose row had these maximums in turn. */
  function buildItem(...maxDoses) {
    const [first, second, third] = maxDoses.map((maxDose, index) => ({
      version: index + 1,
      doseRows: maxDose ? [{ id: 'row', maxDose }] : [],
    }));
    return {
      ...third,
      earlierUnreadChanges: [buildChange(2, { previous: first })],
      change: buildChange(3, { previous: second }),
    };
  }

  test.each([
    ['keep a change that a text edit followed', [30, 25, 25], 0, [30]],
    ['leave out a change that was seen', [30, 25, 25], 2, [25]],
    ['keep a wrong dose that was corrected', [30, 300, 30], 0, [300]],
    ['lack a row that was added', [null, 25, 25], 0, []],
    ['keep a row that was removed', [30, null, null], 0, [30]],
  ])('%s', (_, maxDoses, seenVersion, expected) => {
    const { doseRows } = getBaseline(buildItem(...maxDoses), seenVersion);

    expect(doseRows.map(row => row.maxDose)).toEqual(expected);
  });
});
