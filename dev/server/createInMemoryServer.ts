import type { Clock, ServerTransport } from '@/lib/device/Services';

import { claimHandlers } from './claimHandlers';
import { drawHandlers } from './drawHandlers';
import { groupHandlers } from './groupHandlers';
import type { Handlers } from './Handlers';
import { InMemorySocket } from './InMemorySocket';
import { participantHandlers } from './participantHandlers';
import { RequestError } from './RequestError';
import type { Store } from './store';

const HANDLERS: Handlers = {
  ...groupHandlers,
  ...claimHandlers,
  ...drawHandlers,
  ...participantHandlers,
  '/health': { get: () => ({ status: 'ok' }) },
};

const PUBLIC_PATHS = ['/groups/by-code/{code}', '/health'];
const BEARER_PATTERN = /^Bearer ([0-9a-f]{64})$/;

type UntypedHandlers = Record<string, Partial<Record<string, (request: object) => unknown>>>;

export interface InMemoryServer extends ServerTransport {
  /** The stored data and the open sockets, for tests to inspect. */
  groups: Store['groups'];
  openSockets: ReadonlySet<InMemorySocket>;
}

/** Returns the path parameters if `pathname` matches the OpenAPI path `template`. */
function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('Content-Type')?.startsWith('multipart/form-data')) {
    // React Native's FormData type, which this project sees, has no accessors.
    const parts = (await request.formData()) as unknown as Iterable<[string, Blob | string]>;
    const photo = new Map(parts).get('photo');
    return { photo: photo && typeof photo !== 'string' ? await photo.arrayBuffer() : null };
  }
  if (!request.body) return undefined;
  return request.json().catch(() => Promise.reject(new RequestError('invalid_request')));
}

function createResponse(template: string, body: unknown): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  const isPhoto = template === '/photos/{id}';
  return new Response(isPhoto ? (body as ArrayBuffer) : JSON.stringify(body), {
    headers: { 'Content-Type': isPhoto ? 'image/jpeg' : 'application/json' },
  });
}

async function routeRequest(store: Store, request: Request): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  for (const [template, handlers] of Object.entries(HANDLERS as UntypedHandlers)) {
    const path = matchPath(template, pathname);
    const handler = handlers[request.method.toLowerCase()];
    if (!path || !handler) continue;
    const secret = BEARER_PATTERN.exec(request.headers.get('Authorization') ?? '')?.[1];
    if (!secret && !PUBLIC_PATHS.includes(template)) throw new RequestError('unauthorized');
    const query = Object.fromEntries(searchParams);
    const body = await readBody(request);
    return createResponse(template, handler({ store, secret, path, query, body }));
  }
  throw new RequestError('route_not_found');
}

/**
 * Returns an empty server that any number of simulated phones can use as `services.server`.
 * It has no rate limits, and it trusts the JSON types of request bodies.
 */
export function createInMemoryServer(clock: Clock = { getNow: () => new Date() }): InMemoryServer {
  const openSockets = new Set<InMemorySocket>();
  const store: Store = {
    groups: new Map(),
    clock,
    publishEvent(groupId, type) {
      for (const socket of openSockets) if (socket.groupId === groupId) socket.deliverEvent(type);
    },
  };

  return {
    groups: store.groups,
    openSockets,
    baseUrl: 'http://in-memory.invalid',
    fetch: (request) =>
      routeRequest(store, request).catch((error: unknown) => {
        if (error instanceof RequestError) return error.toResponse();
        throw error;
      }),
    openWebSocket(url) {
      const groupId = matchPath('/groups/{id}/events', new URL(url).pathname)?.id;
      if (groupId === undefined) throw new Error(`url ${url} is not the events route of a group`);
      return new InMemorySocket(store, openSockets, groupId) as unknown as WebSocket;
    },
  };
}
