import { formatCountdown, formatDate, getDefaultExchangeDate, isWishListOpen } from './dates';

it.each([
  ['83 days before 24 December', '2027-10-02T12:00', '2027-12-24'],
  ['84 days before 24 December', '2027-10-01T12:00', '2027-10-31'],
  ['24 December', '2027-12-24T23:00', '2027-12-24'],
  ['25 December', '2027-12-25T00:30', '2028-01-24'],
])('the default exchange date on %s (%s) is %s', (_title, now, expected) => {
  expect(getDefaultExchangeDate(new Date(now))).toBe(expected);
});

it.each([
  ['2027-12-12T23:59', '12 days'],
  ['2027-12-23T00:00', 'Tomorrow'],
  ['2027-12-24T23:59', 'Today'],
  ['2027-12-25T00:00', 'Yesterday'],
  ['2027-12-27T08:00', '3 days ago'],
])('the countdown to 24 December at %s is %j', (now, expected) => {
  expect(formatCountdown('2027-12-24', new Date(now))).toBe(expected);
});

it('formats a calendar date as its own day', () => {
  expect(formatDate('2027-12-24')).toBe('Fri 24 Dec');
});

it.each([
  ['2027-12-24T23:59', true],
  ['2027-12-25T00:00', false],
])('isWishListOpen for 24 December at %s is %s', (now, expected) => {
  expect(isWishListOpen('2027-12-24', new Date(now))).toBe(expected);
});
