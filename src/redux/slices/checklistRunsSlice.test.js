import {
  checklistRunsSlice,
  itemChecked,
  itemUnchecked,
  problemCleared,
  runCompleted,
  runReset,
} from './checklistRunsSlice';

const buildChecklist = (format, itemIds = ['a', 'b', 'c']) => ({
  id: 'checklist',
  title: 'SCBA daily check',
  version: 1,
  body: { format },
  checklistItems: itemIds.map(id => ({ id, text: `Item ${id}` })),
});
const sequential = buildChecklist('sequential');
const standard = buildChecklist('standard');

const checkItems = (checklist, ...itemIds) =>
  itemIds.map(itemId => itemChecked({ checklist, itemId }));
const uncheckItem = itemId =>
  itemUnchecked({ checklistId: 'checklist', itemId });
const reduceActions = (...actions) =>
  actions.flat().reduce(checklistRunsSlice.reducer, undefined);
const getActiveRun = (...actions) =>
  reduceActions(...actions).activeRunsByChecklistId.checklist;

afterEach(() => jest.restoreAllMocks());

test('a sequential run refuses any item but the next', () => {
  expect(getActiveRun(checkItems(sequential, 'a', 'c')).checkedItemIds).toEqual(
    ['a'],
  );
});

test('a sequential run unchecks only the last check', () => {
  const run = getActiveRun(
    checkItems(sequential, 'a', 'b'),
    uncheckItem('a'),
    uncheckItem('b'),
  );
  expect(run.checkedItemIds).toEqual(['a']);
});

test('a standard run takes checks in any order', () => {
  expect(getActiveRun(checkItems(standard, 'c', 'a')).checkedItemIds).toEqual([
    'c',
    'a',
  ]);
});

test('a reference checklist starts no run', () => {
  expect(
    getActiveRun(checkItems(buildChecklist('reference'), 'a')),
  ).toBeUndefined();
});

test('records the time of each check', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1000).mockReturnValueOnce(2000);
  expect(
    getActiveRun(checkItems(standard, 'a', 'b')).checkTimesByItemId,
  ).toEqual({ a: 1000, b: 2000 });
});

test('keeps the version that the run began with', () => {
  const edited = { ...buildChecklist('sequential', ['a', 'z']), version: 2 };
  const run = getActiveRun(
    checkItems(sequential, 'a'),
    checkItems(edited, 'b'),
  );
  expect(run).toMatchObject({
    version: 1,
    items: sequential.checklistItems,
    checkedItemIds: ['a', 'b'],
  });
});

test('a problem checks the item and keeps its note', () => {
  const run = getActiveRun(
    itemChecked({ checklist: sequential, itemId: 'a', problemNote: 'Cracked' }),
  );
  expect(run).toMatchObject({
    checkedItemIds: ['a'],
    problemNotesByItemId: { a: 'Cracked' },
  });
});

test('clearing a problem leaves the item checked', () => {
  const run = getActiveRun(
    itemChecked({ checklist: standard, itemId: 'a', problemNote: 'Cracked' }),
    problemCleared({ checklistId: 'checklist', itemId: 'a' }),
  );
  expect([run.checkedItemIds, run.problemNotesByItemId]).toEqual([['a'], {}]);
});

test('reset discards the run', () => {
  expect(
    getActiveRun(checkItems(standard, 'a'), runReset('checklist')),
  ).toBeUndefined();
});

test('refuses to complete a run with an unchecked item', () => {
  expect(
    reduceActions(checkItems(standard, 'a', 'b'), runCompleted('checklist'))
      .completedRuns,
  ).toEqual([]);
});

test('completing moves the run to the history', () => {
  expect(
    reduceActions(
      checkItems(standard, 'a', 'b', 'c'),
      runCompleted('checklist'),
    ),
  ).toEqual({
    activeRunsByChecklistId: {},
    completedRuns: [
      expect.objectContaining({
        checklistId: 'checklist',
        completedAt: expect.any(Number),
      }),
    ],
  });
});

test('drops the oldest runs before the history outgrows one stored value', () => {
  const runActions = [1, 2, 3].map(version => [
    ...checkItems(
      {
        ...standard,
        version,
        checklistItems: [{ id: 'a', text: 'x'.repeat(200_000) }],
      },
      'a',
    ),
    runCompleted('checklist'),
  ]);
  expect(
    reduceActions(...runActions).completedRuns.map(run => run.version),
  ).toEqual([3, 2]);
});
