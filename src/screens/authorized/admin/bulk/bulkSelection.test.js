import {
  isPublishable,
  listPublishChanges,
  mergePendingPublications,
} from './bulkSelection';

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

test('keeps the notes and options of several pending changes', () => {
  const buildItem = (title, publication) => ({
    title,
    pendingChange: { publication },
  });

  const publication = mergePendingPublications([
    buildItem('Fentanyl', { changeNote: 'New vial' }),
    buildItem('Midazolam', {
      changeNote: 'Lower max',
      requiresAcknowledgement: true,
    }),
    { title: 'Naloxone' },
  ]);

  expect(publication).toEqual({
    changeNote: 'Fentanyl: New vial\nMidazolam: Lower max',
    requiresAcknowledgement: true,
    notifyMembers: false,
  });
});
