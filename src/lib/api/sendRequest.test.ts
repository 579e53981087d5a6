import { RequestError } from '../../../dev/server/RequestError';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTimers, installFakeTimers, runUntilSettled } from '../../../test/fakeTimers';
import { sendRequest } from './sendRequest';

installFakeTimers();

function setUpClient(respond: () => Promise<Response>) {
  const fetch = jest.fn<Promise<Response>, [Request]>(respond);
  const services = createTestServices({
    server: { baseUrl: 'http://server.invalid', fetch, openWebSocket: jest.fn() },
  });
  const requestHealth = () =>
    sendRequest(services, (client) => client.GET('/health'), { secret: 'abc' });
  return { fetch, requestHealth, controls: services.controls };
}

const respondWithHealth = async () => new Response('{"status":"ok"}');

it('sends the secret as a bearer token and returns the body', async () => {
  const { fetch, requestHealth } = setUpClient(respondWithHealth);

  expect(await requestHealth()).toEqual({ status: 'ok' });
  expect(fetch.mock.calls[0]?.[0].headers.get('Authorization')).toBe('Bearer abc');
});

it('sends nothing offline', async () => {
  const { fetch, requestHealth, controls } = setUpClient(respondWithHealth);
  controls.setOnline(false);

  await expect(requestHealth()).rejects.toMatchObject({ code: 'offline' });
  expect(fetch).not.toHaveBeenCalled();
});

it('succeeds on a retry', async () => {
  const { fetch, requestHealth } = setUpClient(respondWithHealth);
  fetch.mockResolvedValueOnce(new Response('', { status: 502 }));

  expect(await runUntilSettled(requestHealth())).toEqual({ status: 'ok' });
});

it.each([
  ['a 5xx', async () => new RequestError('internal_error').toResponse()],
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['a timeout', () => new Promise<never>(() => {})],
])('retries %s twice and then rejects', async (_title, respond) => {
  const { fetch, requestHealth } = setUpClient(respond);

  await expect(runUntilSettled(requestHealth())).rejects.toMatchObject({
    code: 'server_unavailable',
  });
  expect(fetch).toHaveBeenCalledTimes(3);
});

it('aborts a request after 10 s and backs off before the retry', async () => {
  const { fetch, requestHealth } = setUpClient(respondWithHealth);
  fetch.mockReturnValueOnce(new Promise(() => {}));
  const result = requestHealth();

  await advanceTimers(9900);
  expect(fetch.mock.calls[0]?.[0].signal.aborted).toBe(false);
  await advanceTimers(200);

  expect(fetch.mock.calls.map(([request]) => request.signal.aborted)).toEqual([true]);
  await runUntilSettled(result);
});

it.each([
  ['already_claimed', null, 'already_claimed'],
  ['rate_limited', null, 'rate_limited'],
  ['limit_exceeded', 'exclusions', 'exclusion_limit'],
  ['payload_too_large', 'photo', 'invalid_photo'],
  ['route_not_found', null, 'server_unavailable'],
] as const)('maps %s on field %s to %s without a retry', async (serverCode, field, code) => {
  const { fetch, requestHealth } = setUpClient(async () =>
    new RequestError(serverCode, field).toResponse(),
  );

  await expect(requestHealth()).rejects.toMatchObject({ code });
  expect(fetch).toHaveBeenCalledTimes(1);
});
