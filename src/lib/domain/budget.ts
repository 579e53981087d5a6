/** Digits with optional thousands groups, then at most two decimals: "1,000.50", "12,5". */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,' ’]\d{3})+)(?:[.,](\d{0,2}))?$/;
/** A currency symbol or code at either end of an amount: "€25", "US$ 25", "25 CHF", "25 kr". */
const CURRENCY_AFFIX =
  /^[A-Z]{0,3}[$€£¥₹₩₪₺₱]|^[A-Z]{3}|(?:[$€£¥₹₩₪₺₱]|[A-Z]{3}|eur|euros?|kr\.?|zł|Kč)$/g;
/** The digits that Arabic and Persian keypads type. Their low four bits are their values. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Parses a typed amount. Empty `text` is 0. Returns null if `text` is not one amount. */
export function parseBudgetAmount(text: string): number | null {
  if (text.trim() === '') return 0;
  const amountText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .trim();
  const match = AMOUNT_PATTERN.exec(amountText);
  if (!match || !/\d/.test(amountText)) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  return Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

export function formatBudget(budgetAmount: number, currency: string): string {
  if (budgetAmount === 0) return 'No budget';
  const fractionDigits = Number.isInteger(budgetAmount) ? 0 : 2;
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(budgetAmount);
}
