const { AxeBuilder } = require('@axe-core/playwright');
const { expect, pressButton, test } = require('../support/playwright');

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern the browser's Tab key, which reaches inactive tabs only in the preview.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join();

/** Runs in the page. A link within a sentence is exempt, as in WCAG 2.5.5. */
function listSmallTargets(controls, minSize) {
  return controls
    .filter(
      control =>
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest('[aria-hidden="true"]') &&
        window.getComputedStyle(control).display !== 'inline' &&
        Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(
      control =>
        `target-size ${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
    );
}

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Waits for `expectedText`, then checks what is on screen. */
async function expectAccessibleScreen(page, expectedText) {
  await expect(
    page.getByText(expectedText).filter({ visible: true }).last(),
  ).toBeVisible();
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(listSmallTargets, MIN_TARGET_SIZE);
  expect
    .soft(
      [...smallTargets, ...(await listAxeViolations(page))],
      `the screen with "${expectedText}"`,
    )
    .toEqual([]);
}

function createScreenChecker({ page, app }) {
  const checkRoute = async (routeName, params, expectedText) => {
    await app.navigate(routeName, params);
    await expectAccessibleScreen(page, expectedText);
  };
  return {
    checkRoute,
    checkTab: (screen, expectedText) =>
      checkRoute('Tabs', { screen }, expectedText),
    async checkRecord(routeName, title, expectedText) {
      const { id } = await app.findRecord(title);
      await checkRoute(routeName, { id }, expectedText);
    },
  };
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('sign-in is accessible', async ({ page, app }) => {
      await app.open();
      await expectAccessibleScreen(page, 'Forgot your password?');
    });

    test('the main screens are accessible', async ({ page, app }) => {
      const { checkRoute, checkTab, checkRecord } = createScreenChecker({
        page,
        app,
      });
      await app.open('admin');
      await expectAccessibleScreen(page, /^Ready offline/);
      await pressButton(page, 'Set patient');
      await expectAccessibleScreen(page, 'Adult or known weight');
      await pressButton(page, '4 years, 16 kg');

      await checkTab('Library', 'Recently updated');
      await checkTab('Tools', 'Drip rate');
      await checkTab('Hospitals', 'Alder Valley Hospital');
      await checkTab('More', 'Appearance');
      await checkRecord('HospitalDetail', 'Cedar Regional', 'Door codes');
      await checkRoute('Search', { query: 'seizure' }, 'Midazolam');
      await checkRecord('ContentDetail', 'Seizure', '3.2 mg');
      await pressButton(page, /^Calculate Midazolam IM, Pediatric/);
      await expectAccessibleScreen(page, 'Draw up');
      await checkRoute('Tool', { toolId: 'gcs' }, 'Glasgow Coma Scale');
      await checkRecord('ContentDetail', 'Midazolam', 'Contraindications');
      await checkRecord('ContentDetail', 'Tourniquet application', 'All steps');
      await checkRecord('ContentEditor', 'Seizure', 'Link a dose');
      await checkRecord('HospitalEditor', 'Cedar Regional', 'Capabilities');

      const { id: documentId } = await app.findRecord('Protocol manual');
      await checkRoute(
        'DocumentViewer',
        { documentId, query: 'decompression' },
        /^1 of \d+$/,
      );

      await app.navigate('Tabs', { screen: 'Home' });
      await pressButton(page, 'Start arrest timer');
      await expectAccessibleScreen(page, 'Epi given');
      await pressButton(page, 'Back');
      await page.getByRole('radio', { name: 'Operations' }).click();
      await expectAccessibleScreen(page, 'Search SOPs');
      await checkRecord('ContentDetail', 'SCBA daily check', 'In order');
    });
  });
}
