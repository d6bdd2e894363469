import { isPublishable, listPublishChanges } from './bulkSelection';

test.each([
  ['draft', undefined, true],
  ['published', undefined, false],
  ['published', 'draft', true],
  ['published', 'scheduled', false],
  ['published', 'held', false],
  ['draft', 'scheduled', false],
])(
  'a %s item with pending status %s is publishable: %s',
  (status, pendingStatus, expected) => {
    const pendingChange = pendingStatus && { status: pendingStatus };

    expect(isPublishable({ status, pendingChange })).toBe(expected);
  },
);

test('reviews the pending change rather than the live item', () => {
  const snapshot = { title: 'Midazolam' };

  const [change] = listPublishChanges([{ pendingChange: { snapshot } }]);

  expect(change.next).toBe(snapshot);
});
