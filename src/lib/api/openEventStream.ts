import { z } from 'zod/v3';

import type { ServerTransport } from '@/lib/device/Services';
import { parseJson } from '@/lib/storage/parseJson';

import { getBackoffDelay } from './backoff';
import type { Schemas } from './types';

const CONNECT_TIMEOUT_MS = 10_000;
/** More than two heartbeat intervals of the server. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
/** The server refuses a subscription with close code 4000 plus the HTTP status. */
const ACCESS_DENIED_CLOSE_CODES = [4401, 4403, 4404];

const eventSchema: z.ZodType<Schemas['GroupEvent']> = z.object({
  type: z.enum(['ready', 'changed', 'drawn', 'heartbeat']),
});

interface EventStreamOptions {
  server: ServerTransport;
  groupId: string;
  secret: string;
  /** Called when the group may differ from its cache: on an event, a connect or a refusal. */
  onInvalidate(): void;
}

/** Keeps a WebSocket to the group's events open until the returned function is called. */
export function openEventStream(options: EventStreamOptions): () => void {
  const { server, groupId, secret, onInvalidate } = options;
  const url = `${server.baseUrl.replace(/^http/, 'ws')}/groups/${groupId}/events`;
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect(): void {
    closeSocket();
    restartTimer(connectSocket, getBackoffDelay(++failureCount));
  }

  function connectSocket(): void {
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = server.openWebSocket(url);
    socket.onopen = () => socket?.send(secret);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      if (parseJson(eventSchema, String(data))?.type !== 'heartbeat') onInvalidate();
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (ACCESS_DENIED_CLOSE_CODES.includes(code)) onInvalidate();
    };
  }

  connectSocket();
  return closeSocket;
}
