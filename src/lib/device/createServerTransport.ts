import type { ServerTransport } from './Services';

export function createServerTransport(serverUrl: string): ServerTransport {
  return {
    baseUrl: serverUrl.replace(/\/+$/, ''),
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
  };
}
