import { installFakeTimers } from '../../../test/fakeTimers';
import { openEventStream } from './openEventStream';

installFakeTimers();

function setUpStream() {
  const sockets: WebSocket[] = [];
  const openWebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() } as unknown as WebSocket);
    return sockets.at(-1)!;
  });
  const onInvalidate = jest.fn();
  const server = { baseUrl: 'https://server.invalid', fetch: jest.fn(), openWebSocket };
  openEventStream({ server, groupId: 'group', secret: 'secret', onInvalidate });
  const receiveEvent = (type: string) =>
    sockets.at(-1)?.onmessage?.({ data: JSON.stringify({ type }) } as MessageEvent);
  const receiveClose = (code: number) => sockets.at(-1)?.onclose?.({ code } as CloseEvent);
  return { sockets, openWebSocket, onInvalidate, receiveEvent, receiveClose };
}

it('sends the secret as the first message, not in the URL', () => {
  const { sockets, openWebSocket } = setUpStream();

  sockets[0]?.onopen?.(new Event('open'));

  expect(openWebSocket).toHaveBeenCalledWith('wss://server.invalid/groups/group/events');
  expect(sockets[0]?.send).toHaveBeenCalledWith('secret');
});

it('invalidates on each event but a heartbeat', () => {
  const { onInvalidate, receiveEvent } = setUpStream();

  ['ready', 'heartbeat', 'changed', 'drawn'].forEach(receiveEvent);

  expect(onInvalidate).toHaveBeenCalledTimes(3);
});

it('invalidates when access is denied, but not when the connection drops', () => {
  const { onInvalidate, receiveClose } = setUpStream();

  receiveClose(1006);
  jest.advanceTimersToNextTimer();
  receiveClose(4403);

  expect(onInvalidate).toHaveBeenCalledTimes(1);
});

it('reconnects if the handshake times out', () => {
  const { sockets } = setUpStream();

  jest.advanceTimersByTime(11_000);

  expect(sockets).toHaveLength(2);
});

it('reconnects once heartbeats stop', () => {
  const { sockets, receiveEvent } = setUpStream();
  for (let heartbeatCount = 0; heartbeatCount < 5; heartbeatCount++) {
    receiveEvent('heartbeat');
    jest.advanceTimersByTime(25_000);
  }
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(36_000);

  expect(sockets).toHaveLength(2);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

it('doubles the reconnect delay up to 15 s, and resets it after a message', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { receiveEvent, receiveClose } = setUpStream();
  function measureReconnectDelay(): number {
    const closeTime = Date.now();
    receiveClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  }

  const delays = Array.from({ length: 7 }, measureReconnectDelay);
  receiveEvent('ready');
  delays.push(measureReconnectDelay());

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000, 500]);
});
