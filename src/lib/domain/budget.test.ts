import { formatBudget, parseBudgetAmount } from './budget';

describe('parseBudgetAmount', () => {
  it.each([
    ['12.50', 12.5],
    ['12,50', 12.5],
    ['12,5', 12.5],
    ['.5', 0.5],
    ['25.', 25],
    ['1000', 1000],
    ['1,000', 1000],
    ['1.000', 1000],
    ['1\u202F000', 1000],
    ['1’000', 1000],
    ['1,000.50', 1000.5],
    ['1.000,50', 1000.5],
    ['€25', 25],
    [' 25 € ', 25],
    ['CHF 25', 25],
    ['２５', 25],
    ['٢٥٫٥', 25.5],
    ['', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseBudgetAmount(text)).toBe(expected);
  });

  it.each(['20-30', '-5', 'abc', '€', '1e3', '0.500', '12.3456', '1,00,0', '20 30', '2 mil', '.'])(
    'rejects %j',
    (text) => {
      expect(parseBudgetAmount(text)).toBeNull();
    },
  );
});

describe('formatBudget', () => {
  it('formats 0 as "No budget"', () => {
    expect(formatBudget(0, 'EUR')).toBe('No budget');
  });

  it('omits the decimals of an integer amount', () => {
    expect(formatBudget(25, 'EUR')).toMatch(/^\D*25\D*$/);
  });

  it('shows two decimals of a fractional amount', () => {
    expect(formatBudget(12.5, 'EUR')).toMatch(/12[.,]50/);
  });
});
