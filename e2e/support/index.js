// What a spec imports. `page` starts on the app, and `stack` is `{ apiUrl, previewUrl, settings, runKarvan }`.
const { test: baseTest, expect } = require('@playwright/test');

const ACCOUNTS = require('../../dev/logins.json');
const { getButton, setOffline, signIn } = require('./actions');
const { createApiCaller } = require('./api');
const { createKarvanRunner } = require('./programs');

const test = baseTest.extend({
  // Playwright requires a destructuring pattern, even for a fixture without dependencies.
  stack: async ({}, provide) => {
    const stack = JSON.parse(process.env.E2E_STACK);
    await provide({ ...stack, runKarvan: createKarvanRunner(stack.settings) });
  },
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
  page: async ({ page }, provide) => {
    await page.goto('/');
    await provide(page);
  },
});

module.exports = { ACCOUNTS, createApiCaller, expect, getButton, setOffline, signIn, test };
