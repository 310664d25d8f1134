import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer, Problem } from '../support/fakeServer';
import { buildCustomer, buildDocument, buildProduct, COMPANY, OTHER_REP, REP } from '../support/fixtures';
import { flushPromises, launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

const startWithDraft = async () => {
  const server = createFakeServer();
  server.on('POST /documents', ({ body }) => buildDocument(body));
  const device = createFakeDevice(server);
  const services = await launchServices(device);
  const { documents } = await signInTo(services, REP);
  const id = documents.openDraft('order', buildCustomer());
  documents.setQuantity(id, '1', 3);
  await flushPromises();
  return { server, device, services, documents, id };
};

const getDrafts = (workspace) => Object.values(workspace.documents.store.getState().drafts);

test('a document that was sending at a restart is a draft', async () => {
  const { server, device, documents, id } = await startWithDraft();
  server.on('POST /documents', () => new Promise(() => {}));
  documents.send(id);
  await flushPromises();

  const workspace = (await launchServices(device)).getWorkspace();

  expect(workspace.documents.store.getState()).toMatchObject({ drafts: { [id]: { id } }, sendingIds: [] });
});

test('a send that gets no response in 15 s fails and keeps the draft', async () => {
  const { server, services, documents, id } = await startWithDraft();
  server.on(
    'POST /documents',
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  const failure = documents.send(id).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(getDrafts(services.getWorkspace())).toHaveLength(1);
});

test('an edit is later than the version before it, even if the clock was set back', async () => {
  const { server, documents, id } = await startWithDraft();
  await documents.send(id);
  jest.setSystemTime(Date.now() - 3_600_000);

  documents.setQuantity(id, '1', 4);
  await documents.send(id);

  const [first, second] = server.getRequests('POST /documents').map(({ body }) => Date.parse(body.updatedAt));
  expect(second).toBeGreaterThan(first);
});

test('only the units added to a document that turns out to be approved move to a new draft', async () => {
  const { server, services, documents, id } = await startWithDraft();
  const document = await documents.send(id);
  documents.setQuantity(id, '1', 4);
  server.on('POST /documents', () => Promise.reject(new Problem(409, 'document_locked')));
  server.on('GET /documents/:id', { ...document, status: 'approved' });

  await expect(documents.send(id)).rejects.toMatchObject({ code: 'document_locked' });

  expect(getDrafts(services.getWorkspace())).toMatchObject([{ wasSent: false, lines: [{ qty: 1 }] }]);
});

test('a draft survives sign-out', async () => {
  const { services, id } = await startWithDraft();

  await services.session.signOut();

  expect(getDrafts(await signInTo(services, REP))).toMatchObject([{ id }]);
});

test('another user of the phone does not see a draft', async () => {
  const { services } = await startWithDraft();

  await services.session.signOut();

  expect(getDrafts(await signInTo(services, OTHER_REP))).toEqual([]);
});

test('a user with the same id at another company does not see a draft', async () => {
  const { server, services } = await startWithDraft();
  await services.session.signOut();
  server.on('POST /auth/login', {
    token: `token-${REP.id}`,
    user: { ...REP, companyId: 'other' },
    company: { ...COMPANY, id: 'other' },
  });

  expect(getDrafts(await signInTo(services, REP))).toEqual([]);
});

test('a draft holds at most 2,000 lines', async () => {
  const { documents, id } = await startWithDraft();
  documents.addMissingLines(
    id,
    Array.from({ length: 1_999 }, (_, index) => ({ productId: `added-${index}`, qty: 1 })),
  );

  expect(() => documents.setQuantity(id, 'extra', 1)).toThrow(
    expect.objectContaining({ code: 'too_many_lines' }),
  );
});

test('an approval names the version that the representative saw', async () => {
  const { server, documents, id } = await startWithDraft();
  const document = await documents.send(id);
  server.on('POST /documents/:id/approve', { ...document, status: 'approved' });

  await documents.approve(id);

  expect(server.getRequests('POST /documents/:id/approve')[0].body).toEqual({
    updatedAt: document.updatedAt,
  });
});

test('a priced draft takes the price that a refresh brings', async () => {
  const { server, services, documents } = await startWithDraft();
  const [draft] = getDrafts(services.getWorkspace());
  documents.getPricedDraft(draft);
  server.syncData.catalog = [buildProduct({ price: 6 })];

  await services.getWorkspace().refresh();

  expect(documents.getPricedDraft(draft).total).toBe(18);
});

test('an edit during an approval does not reopen the document', async () => {
  const { server, services, documents, id } = await startWithDraft();
  const document = await documents.send(id);
  server.on('POST /documents/:id/approve', { ...document, status: 'approved' });

  const approval = documents.approve(id);
  documents.setQuantity(id, '1', 4);
  await approval;

  expect(getDrafts(services.getWorkspace())).toEqual([]);
});

test('an edit after an approval does not reopen the document', async () => {
  const { server, services, documents, id } = await startWithDraft();
  const document = await documents.send(id);
  server.on('POST /documents/:id/approve', { ...document, status: 'approved' });
  await documents.approve(id);

  documents.setQuantity(id, '1', 4);

  expect(getDrafts(services.getWorkspace())).toEqual([]);
});

test('an unapproved document that a later refresh does not list is dropped, also after a restart', async () => {
  const { device, services, documents, id } = await startWithDraft();
  await documents.send(id);

  await services.getWorkspace().refresh();

  await flushPromises();
  device.setOnline(false);
  const restartedWorkspace = (await launchServices(device)).getWorkspace();
  expect(documents.store.getState().summaries).toEqual([]);
  expect(restartedWorkspace.documents.store.getState().summaries).toEqual([]);
});

test('a document sent during a refresh stays listed', async () => {
  const { server, services, documents, id } = await startWithDraft();
  server.on('GET /sync/manifest', async () => {
    await documents.send(id);
    return { parts: [] };
  });

  await services.getWorkspace().refresh();

  expect(documents.store.getState().summaries).toMatchObject([{ id }]);
});

test("a draft whose send failed is still the customer's draft", async () => {
  const { server, documents, id } = await startWithDraft();
  server.on('POST /documents', () => Promise.reject(new TypeError('connection lost')));
  await expect(documents.send(id)).rejects.toMatchObject({ code: 'network' });

  expect(documents.openDraft('order', buildCustomer())).toBe(id);
});

test("a draft that is being sent is not the customer's draft", async () => {
  const { server, documents, id } = await startWithDraft();
  server.on('POST /documents', () => new Promise(() => {}));
  documents.send(id);

  expect(documents.openDraft('order', buildCustomer())).not.toBe(id);
});

test('an edit keeps the adjusted lines first, where the editor showed them', async () => {
  const { server, documents, id } = await startWithDraft();
  const [line] = documents.getPricedDraft(documents.store.getState().drafts[id]).lines;
  const fields = { lines: [line, { ...line, productId: '2' }], adjustments: [{ productId: '2' }] };
  server.on('POST /documents', ({ body }) => buildDocument(body, { status: 'adjusted', ...fields }));
  await documents.send(id);

  documents.setQuantity(id, '2', 1);

  expect(documents.store.getState().drafts[id].lines).toMatchObject([{ productId: '2' }, { productId: '1' }]);
});
