const { expect } = require('@playwright/test');

const ACCOUNTS = require('../../dev/logins.json');

const BIDI_MARKS = '[\\u200f\\u2066-\\u2069]*';

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** The source of a RegExp that matches every plural form of `key`, with any values in its placeholders. */
const buildKeyPattern = (translations, key) => {
  const path = key.split('.');
  const name = path.pop();
  const parent = path.reduce((node, segment) => node[segment], translations);
  const texts = Object.keys(parent)
    .filter((candidate) => candidate.replace(/_(zero|one|two|few|many|other)$/, '') === name)
    .map((candidate) => parent[candidate]);
  if (texts.length === 0) throw new Error(`key=${key} has no translation`);
  const patterns = texts.map((text) =>
    text
      .split(/\{\{.*?\}\}/)
      .map(escapeRegExp)
      .join('.+'),
  );
  return `(${patterns.join('|')})`;
};

/** Operates the preview in any `language`, by naming controls with their translation keys. */
const createDriver = ({ page, stack, language, country }) => {
  const translations = require(`../../src/i18n/locales/${language}.json`);
  const accounts = ACCOUNTS[country];
  const pendingRequests = new Set();
  const heldRoutes = [];
  let stubs = [];

  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const matchKey = (key) => new RegExp(`^${BIDI_MARKS}${buildKeyPattern(translations, key)}${BIDI_MARKS}$`);
  const containKey = (key) => new RegExp(buildKeyPattern(translations, key));

  // A dialog comes last in the page, and leaves the screen behind it in the accessibility tree.
  const findControl = async (role, name) => {
    const dialog = page.locator('[aria-modal="true"]').last();
    return ((await dialog.isVisible()) ? dialog : page).getByRole(role, { name }).first();
  };

  const waitUntilIdle = async () => {
    const isIdle = async () =>
      page.evaluate(async () => {
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        const animations = document
          .getAnimations()
          .filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity);
        animations.forEach((animation) => animation.finish());
        // The button that opened a dialog stays busy until it closes.
        const topLayer = document.querySelector('[aria-modal="true"]') ?? document;
        return (
          animations.length === 0 &&
          document.querySelector('[role="heading"]') !== null &&
          topLayer.querySelector('[aria-busy="true"]:not([aria-hidden="true"] *)') === null
        );
      });
    await expect
      .poll(async () => pendingRequests.size === 0 && (await isIdle()) && pendingRequests.size === 0, {
        intervals: [20],
        timeout: 15_000,
      })
      .toBe(true);
  };

  const clickControl = async (role, name) => {
    await waitUntilIdle();
    await (await findControl(role, name)).click();
  };

  const stubRoute = async (pathPattern, handleRoute) => {
    const matchUrl = (url) => url.origin === stack.apiUrl && pathPattern.test(url.pathname);
    stubs.push(matchUrl);
    await page.route(matchUrl, handleRoute);
  };

  const driver = {
    page,
    accounts,
    waitUntilIdle,

    /** Presses the button with each key's text in turn. Of several with that text, it takes the first. */
    press: async (...keys) => {
      for (const key of keys) await clickControl('button', matchKey(key));
    },
    /** Presses the first row or card that includes the text of `key`. */
    pressRow: (key) => clickControl('button', containKey(key)),
    /** Presses the first button that includes `text`, such as a name or a number from the data. */
    pressText: (text) => clickControl('button', new RegExp(escapeRegExp(text))),
    /** Presses the first button that shows the text of `key`, whatever its accessible name. */
    pressCaption: (key) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(matchKey(key)) })
        .first()
        .click(),
    openTab: (name) => clickControl('tab', matchKey(`tabs.${name}`)),
    select: (key) => clickControl('radio', matchKey(key)),
    fill: async (key, text) => (await findControl('textbox', matchKey(key))).fill(text),
    search: (text) => page.getByRole('searchbox').fill(text),
    waitForText: (key) =>
      page.getByText(containKey(key)).and(page.locator(':not([aria-hidden="true"] *)')).first().waitFor(),

    scrollToEnd: async () => {
      await waitUntilIdle();
      await page.evaluate(() => {
        let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
        while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
        element.scrollTop = element.scrollHeight;
      });
    },

    submitSignIn: async ({ role, login, password }) => {
      await driver.select(`roles.${role}`);
      await driver.fill(role === 'owner' ? 'signIn.taxId' : 'signIn.login', login);
      await page.getByLabel(matchKey('signIn.password')).fill(password);
      await driver.press('signIn.submit');
    },

    signIn: async (role) => {
      await driver.submitSignIn(accounts[role]);
      await page.getByRole('tablist').waitFor();
    },

    reload: async () => {
      pendingRequests.clear();
      await page.reload();
    },

    denyPermission: (name) => page.evaluate((value) => window.preview.deniedPermissions.push(value), name),

    /** Reads from the real server as the signed-in user. */
    readApi: async (path) => {
      const token = await page.evaluate(() => localStorage.getItem('karvan.token'));
      return (await fetch(stack.apiUrl + path, { headers: { Authorization: `Bearer ${token}` } })).json();
    },

    /** Leaves the matching requests pending until `clearStubs`. */
    holdRequests: (pathPattern) =>
      stubRoute(pathPattern, (route) => {
        pendingRequests.delete(route.request());
        heldRoutes.push(route);
      }),
    refuseRequests: (pathPattern, status, problem = {}) =>
      stubRoute(pathPattern, (route) => route.fulfill({ status, json: problem })),
    /** Passes each value of the matching responses through `reviver`, as `JSON.parse` does. */
    rewriteResponses: (pathPattern, reviver) =>
      stubRoute(pathPattern, async (route) => {
        // The server may close an idle connection just as it is reused.
        const response = await route.fetch({ maxRetries: 2 });
        await route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
      }),
    clearStubs: async () => {
      await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
      await Promise.all(stubs.map((matchUrl) => page.unroute(matchUrl)));
      stubs = [];
    },
  };
  return driver;
};

module.exports = { createDriver };
