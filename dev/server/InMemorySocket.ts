import type { Schemas } from '@/lib/api/types';

import { assertMemberOrOrganizer, getGroupAccess } from './access';
import { RequestError } from './RequestError';
import type { Store } from './store';

const APPLICATION_CLOSE_CODE_BASE = 4000;

/** The part of a WebSocket that the app uses, connected to one group's events. No heartbeat. */
export class InMemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number; reason: string }) => void) | null = null;
  private secret: string | null = null;

  constructor(
    private readonly store: Store,
    private readonly openSockets: Set<InMemorySocket>,
    readonly groupId: string,
  ) {
    openSockets.add(this);
    this.dispatchLater(() => this.onopen?.());
  }

  /** Receives the client's message. The first one is its secret. */
  send(secret: string): void {
    if (this.secret !== null) return;
    this.secret = secret;
    this.deliverEvent('ready');
  }

  close(code = 1000, reason = ''): void {
    if (this.openSockets.delete(this)) this.dispatchLater(() => this.onclose?.({ code, reason }));
  }

  /** Sends an event to the client, or closes the socket if the client has no access. */
  deliverEvent(type: Schemas['GroupEventType']): void {
    const { store, secret, groupId } = this;
    if (secret === null || !this.openSockets.has(this)) return;
    try {
      assertMemberOrOrganizer(getGroupAccess({ store, secret, path: { id: groupId } }).device);
      this.dispatchMessage({ type });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const { code } = error.body;
      if (code === 'claim_revoked' || code === 'group_not_found') {
        this.dispatchMessage({ type: 'changed' });
      }
      this.close(APPLICATION_CLOSE_CODE_BASE + error.status, code);
    }
  }

  private dispatchMessage(event: Schemas['GroupEvent']): void {
    this.dispatchLater(() => this.onmessage?.({ data: JSON.stringify(event) }));
  }

  /** Uses a promise, which fake timers do not delay. */
  private dispatchLater(dispatch: () => void): void {
    void Promise.resolve().then(dispatch);
  }
}
