// Steps that several flows share. Each takes the driver.

/** Presses the row of the outlet with `code`, in a list of the representative's. */
const pressCustomer = async (app, code = 'C001') => {
  const { customers } = await app.readApi('/sync');
  const { name } = customers.find((customer) => customer.code === code);
  await app.search(code);
  await app.pressText(name);
};

const pressRouteStop = async (app, index) => {
  const { route, customers } = await app.readApi('/sync');
  await app.pressText(customers.find(({ id }) => id === route[index].outletId).name);
};

const pressFirstOutlet = async (app) => {
  const { items } = await app.readApi('/outlets');
  await app.pressText(items.find(({ code }) => code === 'C001').address);
};

const addProduct = async (app, sku, qty) => {
  await app.search(sku);
  await app.waitUntilIdle();
  await app.pressCaption('catalog.add');
  await app.fill('stepper.quantity', String(qty));
};

module.exports = { addProduct, pressCustomer, pressFirstOutlet, pressRouteStop };
