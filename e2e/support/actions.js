const SIGN_IN_LABELS = {
  owner: { role: 'Shop owner', login: 'Tax ID' },
  rep: { role: 'Representative', login: 'Login' },
};

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Fills in and submits the sign-in screen, which must be in English. It does not wait for the result. */
const signIn = async (page, { role, login, password }) => {
  const labels = SIGN_IN_LABELS[role];
  await page.getByRole('radio', { name: labels.role }).click();
  await page.getByLabel(labels.login, { exact: true }).fill(login);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
};

/** Disconnects or reconnects the page. Its own files stay available, as an installed app's do. */
const setOffline = async (page, isOffline) => {
  const previewFilePattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(previewFilePattern, async (route) => route.fulfill({ response: await route.fetch() }));
  }
  await page.context().setOffline(isOffline);
  if (!isOffline) await page.unroute(previewFilePattern);
};

module.exports = { getButton, setOffline, signIn };
