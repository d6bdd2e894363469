import { fillField } from '../support/interactions';
import { getResultCard, openToolFromTab } from '../support/tools';

test('1 mg/kg with a 100 mg max gives 100 mg, capped, at 120 kg', async () => {
  await openToolFromTab('Weight-based dose');
  await fillField('Dose', '1');
  await fillField('Max dose', '100');

  await fillField('Weight', '120');

  expect(getResultCard().getByText('100 mg')).toBeOnTheScreen();
  expect(
    getResultCard().getByText('Dose capped at the 100 mg max'),
  ).toBeOnTheScreen();
});
