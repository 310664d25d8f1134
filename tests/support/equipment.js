import { createFakeServer } from './fakeServer';
import { buildCustomer } from './fixtures';

export const COOLER = { id: '7', name: 'Cooler', serialNumber: 'CL-1', lastCheck: null };
const SHELF = { id: '8', name: 'Shelf', serialNumber: null, lastCheck: null };

export const createEquipmentServer = ({ equipment = [COOLER, SHELF], ...syncData } = {}) => {
  const server = createFakeServer({ customers: [buildCustomer({ equipment })], ...syncData });
  server.on('POST /equipment-checks', {});
  server.on('POST /visits', ({ body }) => body);
  return server;
};

/** The multipart fields of each check that reached `server`. */
export const getUploadedChecks = (server) =>
  server.getRequests('POST /equipment-checks').map(({ body }) => Object.fromEntries(body));
