import { createFakeServer } from './fakeServer';
import { buildDocument, getDate, REP } from './fixtures';

export const buildStop = ({ outletId = '1', ...fields } = {}) => ({
  id: `stop-${outletId}`,
  repId: REP.repId,
  date: getDate(),
  outletId,
  order: Number(outletId),
  status: 'planned',
  skipReason: null,
  ...fields,
});

/** Accepts visits, skips and documents. `documents` holds each document's latest version by id. */
export const createRouteServer = (syncData, getDocumentFields = () => ({})) => {
  const server = createFakeServer(syncData);
  const documents = new Map();
  const storeDocument = (document) => documents.set(document.id, document).get(document.id);

  server.on('POST /visits', ({ body }) => ({ ...body, flagged: false, flags: [] }));
  server.on('POST /stop-skips', undefined);
  server.on('POST /documents', ({ body }) => storeDocument(buildDocument(body, getDocumentFields(body))));
  server.on('POST /documents/:id/approve', (_, id) =>
    storeDocument({ ...documents.get(id), status: 'approved', approvedAt: new Date().toISOString() }),
  );
  server.on('DELETE /documents/:id', (_, id) =>
    storeDocument({ ...documents.get(id), status: 'rejected', rejectionReason: 'withdrawn' }),
  );
  server.on('GET /documents/:id', (_, id) => documents.get(id));
  return Object.assign(server, { documents });
};
