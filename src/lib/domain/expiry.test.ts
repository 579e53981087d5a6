import { getExpiresAt, isDeletedBeforeExchange, isExpired } from './expiry';

it('expires 7 days after 00:00 UTC of the exchange date', () => {
  expect(getExpiresAt('2027-12-24', '2027-12-01T10:00:00.000Z')).toBe('2027-12-31T00:00:00.000Z');
});

it('expires 90 days after creation if that is earlier', () => {
  expect(getExpiresAt('2027-12-24', '2027-01-01T10:00:00.000Z')).toBe('2027-04-01T10:00:00.000Z');
});

it.each([
  ['2027-12-30T23:59:59.999Z', false],
  ['2027-12-31T00:00:00.000Z', true],
])('isExpired at %s is %s', (now, expected) => {
  expect(isExpired('2027-12-31T00:00:00.000Z', new Date(now))).toBe(expected);
});

it.each([
  ['2027-12-24T12:00', true],
  ['2027-12-25T12:00', false],
])('isDeletedBeforeExchange on 24 December with expiry at %s is %s', (expiresAt, expected) => {
  expect(isDeletedBeforeExchange('2027-12-24', new Date(expiresAt).toISOString())).toBe(expected);
});
