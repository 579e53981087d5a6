interface Currency {
  code: string;
  name: string;
  /** A round amount that buys a small gift. */
  defaultBudget: number;
}

const FALLBACK_CURRENCY_CODE = 'USD';

const CURRENCIES: readonly Currency[] = [
  { code: 'AED', name: 'UAE dirham', defaultBudget: 100 },
  { code: 'AUD', name: 'Australian dollar', defaultBudget: 30 },
  { code: 'BRL', name: 'Brazilian real', defaultBudget: 100 },
  { code: 'CAD', name: 'Canadian dollar', defaultBudget: 30 },
  { code: 'CHF', name: 'Swiss franc', defaultBudget: 25 },
  { code: 'CLP', name: 'Chilean peso', defaultBudget: 10_000 },
  { code: 'CNY', name: 'Chinese yuan', defaultBudget: 100 },
  { code: 'CZK', name: 'Czech koruna', defaultBudget: 500 },
  { code: 'DKK', name: 'Danish krone', defaultBudget: 150 },
  { code: 'EUR', name: 'Euro', defaultBudget: 25 },
  { code: 'GBP', name: 'British pound', defaultBudget: 20 },
  { code: 'HKD', name: 'Hong Kong dollar', defaultBudget: 200 },
  { code: 'HUF', name: 'Hungarian forint', defaultBudget: 5000 },
  { code: 'ILS', name: 'Israeli shekel', defaultBudget: 80 },
  { code: 'INR', name: 'Indian rupee', defaultBudget: 1000 },
  { code: 'ISK', name: 'Icelandic króna', defaultBudget: 3000 },
  { code: 'JPY', name: 'Japanese yen', defaultBudget: 3000 },
  { code: 'KES', name: 'Kenyan shilling', defaultBudget: 2000 },
  { code: 'KRW', name: 'South Korean won', defaultBudget: 10_000 },
  { code: 'MXN', name: 'Mexican peso', defaultBudget: 400 },
  { code: 'MYR', name: 'Malaysian ringgit', defaultBudget: 50 },
  { code: 'NGN', name: 'Nigerian naira', defaultBudget: 10_000 },
  { code: 'NOK', name: 'Norwegian krone', defaultBudget: 250 },
  { code: 'NZD', name: 'New Zealand dollar', defaultBudget: 30 },
  { code: 'PEN', name: 'Peruvian sol', defaultBudget: 50 },
  { code: 'PHP', name: 'Philippine peso', defaultBudget: 500 },
  { code: 'PLN', name: 'Polish złoty', defaultBudget: 100 },
  { code: 'RON', name: 'Romanian leu', defaultBudget: 100 },
  { code: 'SEK', name: 'Swedish krona', defaultBudget: 250 },
  { code: 'SGD', name: 'Singapore dollar', defaultBudget: 30 },
  { code: 'THB', name: 'Thai baht', defaultBudget: 500 },
  { code: 'TRY', name: 'Turkish lira', defaultBudget: 1000 },
  { code: 'TWD', name: 'New Taiwan dollar', defaultBudget: 500 },
  { code: 'UAH', name: 'Ukrainian hryvnia', defaultBudget: 500 },
  { code: 'USD', name: 'US dollar', defaultBudget: 25 },
  { code: 'ZAR', name: 'South African rand', defaultBudget: 250 },
];

/** Returns the currency of `code`. An unlisted one has no default budget. */
export function getCurrency(code: string | null): Currency {
  const resolvedCode = code ?? FALLBACK_CURRENCY_CODE;
  return (
    CURRENCIES.find((currency) => currency.code === resolvedCode) ?? {
      code: resolvedCode,
      name: 'Local currency',
      defaultBudget: 0,
    }
  );
}

/** Returns the currencies to choose from, which always include `requiredCodes`. */
export function listCurrencies(requiredCodes: readonly (string | null)[]): Currency[] {
  const currencies = [...CURRENCIES, ...requiredCodes.map(getCurrency)];
  const currenciesByCode = new Map(currencies.map((currency) => [currency.code, currency]));
  return [...currenciesByCode.values()].sort((a, b) => (a.code < b.code ? -1 : 1));
}
