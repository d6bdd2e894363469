const path = require('node:path');
const { expect } = require('@playwright/test');
const { DEMO_LOGINS } = require('../../dev/demo/logins');
const { signIn } = require('./accounts');

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Includes the first sync, of 3,000 items in the benchmarks.
const LAUNCH_TIMEOUT_MS = 300_000;
const MAX_CAPTURE_ATTEMPTS = 10;

/** Runs in the page. Only the first load signs in, so a reload is a relaunch. */
function provideTokensOnce(tokens) {
  if (sessionStorage.getItem('usedToken') !== tokens.refreshToken) {
    sessionStorage.setItem('usedToken', tokens.refreshToken);
    window.preview = { tokens };
  }
}

/** The `app` fixture. `projectName` is the subdirectory of its screenshots. */
function createAppDriver(page, projectName) {
  let currentAccount;

  const waitForLaunch = () =>
    page.waitForFunction(() => window.preview?.navigationRef?.isReady(), null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });

  return {
    /**
     * Opens the app, signed in and synced, and returns the account.
     *
     * @param {'admin' | 'member' | import('./accounts').Account} [login] Omitted: signed out.
     */
    async open(login) {
      currentAccount =
        typeof login === 'string' ? await signIn(DEMO_LOGINS[login]) : login;
      if (currentAccount) {
        await page.addInitScript(provideTokensOnce, currentAccount.tokens);
      }
      await page.goto(process.env.TEST_PREVIEW_URL);
      await waitForLaunch();
      return currentAccount;
    },

    async relaunch() {
      await page.reload();
      await waitForLaunch();
    },

    /** Opens a stack route; a tab is `navigate('Tabs', {screen: 'Library'})`. */
    navigate: (routeName, params, options) =>
      page.evaluate(
        args => window.preview.navigationRef.navigate(...args),
        [routeName, params, options],
      ),

    /** Returns the content item, document or hospital with this title or name. */
    async findRecord(title) {
      const { content, documents, hospitals } =
        await currentAccount.sendRequest('GET', '/sync');
      const record = [...content, ...documents, ...hospitals].find(
        candidate => (candidate.title ?? candidate.name) === title,
      );
      expect(record, `the record titled "${title}"`).toBeDefined();
      return record;
    },

    /**
     * Fails HTTP requests to the API, also after `relaunch`. For airplane mode
     * without a relaunch, use `context.setOffline(true)`.
     */
    async setApiReachable(isReachable) {
      const pattern = `${process.env.TEST_API_URL}/**`;
      await page.unroute(pattern);
      if (!isReachable) {
        await page.route(pattern, route => route.abort());
      }
    },

    /** Writes screenshots/<project>/<name>.png once two frames in a row are equal. */
    async capture(name) {
      const filePath = path.join(
        SCREENSHOT_DIRECTORY,
        projectName,
        `${name}.png`,
      );
      let previousImage = await page.screenshot();
      for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
        const image = await page.screenshot({ path: filePath });
        if (image.equals(previousImage)) {
          return;
        }
        previousImage = image;
      }
    },
  };
}

module.exports = { createAppDriver };
