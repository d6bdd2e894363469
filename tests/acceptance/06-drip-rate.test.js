import { fillField, pressControl } from '../support/interactions';
import { getResultCard, openToolFromTab } from '../support/tools';

test('1000 mL at drop factor 15 over 480 min gives 31 gtt/min', async () => {
  await openToolFromTab('Drip rate');

  await fillField('Volume', '1000');
  await pressControl('radio', '15');
  await fillField('Time', '480');

  expect(getResultCard().getByText('31 gtt/min')).toBeOnTheScreen();
});
