import { createHash } from 'node:crypto';
import { buildCustomer, buildPage, buildProduct, COMPANY, OTHER_REP, OWNER, REP } from './fixtures';

export const PASSWORD = 'correct password';

const SYNC_FIELDS_BY_PART = {
  catalog: ['catalog'],
  stock: ['stock'],
  prices: ['priceLists'],
  promotions: ['promotions'],
  customers: ['customers'],
  route: ['route'],
  activity: ['visits', 'payments', 'documents'],
};

/** Thrown by a handler to respond with a problem document. Any other error is a lost connection. */
export class Problem {
  constructor(status, code, extensions) {
    Object.assign(this, { status, code, ...extensions });
  }
}

const createResponse = (status, body) => ({
  ok: status < 400,
  status,
  json: async () => JSON.parse(JSON.stringify(body)),
});

const matchRoute = (route, request) =>
  request.route.match(new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`));

/**
 * The API behind an injected `fetch`. It signs in and serves `syncData`; a test adds other routes with
 * `on('POST /documents/:id/approve', (request, id) => body)`, and reads what arrived from `requests`.
 */
export const createFakeServer = (syncData) => {
  const handlers = new Map();
  const users = [OWNER, REP, OTHER_REP];

  const server = {
    company: COMPANY,
    syncData: { catalog: [buildProduct()], customers: [buildCustomer()], ...syncData },
    requests: [],
    on: (route, handler) => handlers.set(route, typeof handler === 'function' ? handler : () => handler),
    getRequests: (route) => server.requests.filter((request) => matchRoute(route, request)),

    fetch: async (url, { method, headers, body, signal }) => {
      const { pathname, searchParams } = new URL(url);
      const request = {
        route: `${method} ${pathname}`,
        query: Object.fromEntries(searchParams),
        body: typeof body === 'string' ? JSON.parse(body) : body,
        user: users.find((user) => headers.Authorization === `Bearer token-${user.id}`),
        signal,
      };
      server.requests.push(request);
      try {
        const route = [...handlers.keys()].find((candidate) => matchRoute(candidate, request));
        if (!route) throw new Problem(404, 'not_found');
        const result = await handlers.get(route)(request, ...matchRoute(route, request).slice(1));
        return createResponse(result === undefined ? 204 : 200, result);
      } catch (error) {
        if (error instanceof Problem) return createResponse(error.status, error);
        throw error;
      }
    },
  };

  const buildPart = (key) => {
    const stock = Object.fromEntries(
      server.syncData.catalog.map((product) => [product.id, product.stockHint]),
    );
    const data = Object.fromEntries(
      SYNC_FIELDS_BY_PART[key].map((field) => [field, { stock, ...server.syncData }[field]]),
    );
    return { key, version: createHash('sha1').update(JSON.stringify(data)).digest('hex'), data };
  };

  server.on('POST /auth/login', ({ body }) => {
    const user = users.find(({ role, login }) => role === body.role && login === body.login);
    if (!user || body.password !== PASSWORD) throw new Problem(401, 'invalid_credentials');
    return { token: `token-${user.id}`, user, company: server.company };
  });
  server.on('POST /auth/logout', undefined);
  server.on('GET /auth/me', ({ user }) => ({ user, company: server.company }));
  server.on('GET /sync/manifest', () => ({
    parts: Object.keys(SYNC_FIELDS_BY_PART)
      .map(buildPart)
      .map(({ key, version }) => ({ key, version })),
  }));
  server.on('GET /sync/parts/:key', (_, key) => buildPart(key));
  for (const path of ['/outlets', '/due-items', '/documents', '/invoices', '/reminders']) {
    server.on(`GET ${path}`, buildPage([]));
  }

  return server;
};
