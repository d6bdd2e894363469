import { listSetupSteps } from './setupSteps';

const EMPTY_LIBRARY = {
  items: [],
  documents: [],
  hospitals: [],
  openedStepIds: [],
};
const FULL_LIBRARY = {
  ...EMPTY_LIBRARY,
  items: ['protocol', 'medication'].map(type => ({
    type,
    status: 'published',
  })),
  hospitals: [{}],
};

test('leads to publishing while the medications are all drafts', () => {
  const items = [{ type: 'medication', status: 'draft' }];

  expect(listSetupSteps({ ...EMPTY_LIBRARY, items })[1]).toMatchObject({
    isDone: false,
    subtitle: '1 draft to publish',
    route: ['BulkActions', { type: 'medication', mode: 'medical' }],
  });
});

test('leaves the invitation as the last step of an admin who used the guide', () => {
  const steps = listSetupSteps({ ...FULL_LIBRARY, openedStepIds: ['manual'] });

  expect(steps.filter(step => !step.isDone).map(step => step.id)).toEqual([
    'invite',
  ]);
});

test('has no steps for an established organization', () => {
  expect(listSetupSteps(FULL_LIBRARY)).toBeNull();
});
