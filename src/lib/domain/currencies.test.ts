import { getCurrency, listCurrencies } from './currencies';
import { LIMITS } from './limits';

it('lists the currency of the phone although it has no record', () => {
  expect(
    listCurrencies(['ISK', 'MNT']).filter(({ code }) => ['ISK', 'MNT'].includes(code)),
  ).toHaveLength(2);
});

it('scales the default budget to the currency', () => {
  expect(getCurrency('JPY').defaultBudget).toBeGreaterThan(50 * getCurrency('EUR').defaultBudget);
});

it('keeps every default budget within the limit', () => {
  expect(
    listCurrencies([]).filter(({ defaultBudget }) => defaultBudget > LIMITS.budgetAmount),
  ).toEqual([]);
});
