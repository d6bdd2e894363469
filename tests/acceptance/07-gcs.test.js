import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { openToolFromTab } from '../support/tools';

test('E2 V2 M4 gives 8, labelled severe', async () => {
  await openToolFromTab('GCS');

  await pressControl('radio', /^Eyes 2/);
  await pressControl('radio', /^Verbal 2/);
  await pressControl('radio', /^Motor 4/);

  expect(screen.getByText('8')).toBeOnTheScreen();
  expect(screen.getByText('severe')).toBeOnTheScreen();
});
