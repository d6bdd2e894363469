const { expect, pressButton, test } = require('../support/playwright');

const advanceClock = (page, seconds) =>
  page.evaluate(offsetMs => {
    const readClock = Date.now;
    Date.now = () => readClock() + offsetMs;
  }, seconds * 1000);

test('arrest timer', async ({ page, app }) => {
  await app.open('member');
  await app.capture('timers-home');
  await pressButton(page, 'Start arrest timer');
  await app.capture('timers-arrest-no-patient');

  await pressButton(page, 'Set patient');
  await pressButton(page, '5 years, 18 kg');
  await advanceClock(page, 35);
  await pressButton(page, 'Rhythm');
  await app.capture('timers-arrest-rhythm');
  await advanceClock(page, 2);
  await pressButton(page, 'VF');
  await advanceClock(page, 8);
  await pressButton(page, 'Shock 36 J');
  await advanceClock(page, 30);
  await pressButton(page, 'Epi given');
  await advanceClock(page, 11);
  await app.capture('timers-arrest');

  await pressButton(page, 'Other');
  await app.capture('timers-arrest-other');
  await advanceClock(page, 2);
  await page.getByRole('button', { name: /^Amiodarone IV/ }).click();
  await pressButton(page, 'Open Cardiac arrest');
  await app.capture('timers-bar');
  await advanceClock(page, 175);
  const bar = page.getByRole('button', {
    name: /^Cardiac arrest timer: .*due/,
  });
  await expect(bar).toBeVisible();
  await app.capture('timers-bar-due');
  await bar.click();
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await app.capture('timers-arrest-due');

  await pressButton(page, 'ROSC');
  await advanceClock(page, 95);
  await expect(page.getByText('Time since ROSC')).toBeVisible();
  await app.capture('timers-arrest-rosc');
  await pressButton(page, 'End');
  await app.capture('timers-end');
  await pressButton(page, 'End timer');
  await app.capture('timers-summary');
  await app.navigate('ArrestTimer');
  await app.capture('timers-arrest-idle');

  await pressButton(page, 'Start timer');
  await expect(page.getByText('Same patient?')).toBeVisible();
  await app.capture('timers-arrest-confirm');
});

test('incident timer', async ({ page, app }) => {
  await app.open('member');
  await page.getByRole('radio', { name: 'Operations' }).click();
  await app.capture('timers-home-operations');
  await pressButton(page, 'Start incident timer');
  await advanceClock(page, 250);
  await pressButton(page, 'Water on the fire');
  await app.capture('timers-incident');
});

test('arrest settings', async ({ page, app }) => {
  await app.open('admin');
  await app.navigate('ArrestSettings');
  await app.capture('timers-settings');
  await page.getByText('shock 2 and later').scrollIntoViewIfNeeded();
  await app.capture('timers-settings-shocks');
  await pressButton(page, 'Add to Pediatric shocks');
  await app.capture('timers-settings-add');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /^Arrest protocol/ }).click();
  await page.getByRole('radio', { name: /^Seizure/ }).click();
  await app.capture('timers-settings-unlinked');
});
