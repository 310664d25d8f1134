import { launchAs, openCustomer, press, typeText } from './app';
import { REP } from './fixtures';
import { buildVisit, createOutboxServer } from './outboxServer';

/** Signs in with a visit open at the shop, and opens its payment form. */
export const openPaymentForm = async (syncData) => {
  const server = createOutboxServer({ visits: [buildVisit()], ...syncData });
  const device = await launchAs(REP, server);
  await openCustomer();
  await press('Cash');
  return { server, device };
};

export const recordCash = async (amountText) => {
  await typeText('Amount received', amountText);
  await press(/^Record/);
  await press('Confirm');
};
