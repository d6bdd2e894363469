const { test, expect } = require('../support/playwright');

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

/** Stops the page's clock, and returns a function that advances it by `seconds`. */
async function stopClock(page) {
  await page.evaluate(() => {
    window.stoppedTime = Date.now();
    Date.now = () => window.stoppedTime;
  });
  return seconds =>
    page.evaluate(offsetMs => {
      window.stoppedTime += offsetMs;
    }, seconds * 1000);
}

test('arrest timer', async ({ page, app }) => {
  await app.open('member');
  const advanceClock = await stopClock(page);
  await app.capture('timers-home');
  await pressButton(page, 'Start arrest timer');
  await app.capture('timers-arrest-no-patient');

  await pressButton(page, 'Set patient');
  await pressButton(page, '5 years, 18 kg');
  await advanceClock(35);
  await pressButton(page, 'Rhythm');
  await app.capture('timers-arrest-rhythm');
  await pressButton(page, 'VF');
  await advanceClock(8);
  await pressButton(page, 'Shock');
  await advanceClock(30);
  await pressButton(page, 'Epi given');
  await advanceClock(11);
  await expect(page.getByText('Elapsed 1:24')).toBeVisible();
  await app.capture('timers-arrest');

  await pressButton(page, 'Other');
  await app.capture('timers-arrest-other');
  await page.getByRole('button', { name: /^Amiodarone IV/ }).click();
  await pressButton(page, 'Open Cardiac arrest');
  await app.capture('timers-bar');
  await advanceClock(175);
  const bar = page.getByRole('button', {
    name: /^Cardiac arrest timer: .*due/,
  });
  await expect(bar).toBeVisible();
  await app.capture('timers-bar-due');
  await bar.click();
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await app.capture('timers-arrest-due');

  await pressButton(page, 'ROSC');
  await advanceClock(95);
  await expect(page.getByText('1:35', { exact: true })).toBeVisible();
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
  const advanceClock = await stopClock(page);
  await page.getByRole('radio', { name: 'Operations' }).click();
  await app.capture('timers-home-operations');
  await pressButton(page, 'Start incident timer');
  await advanceClock(250);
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
