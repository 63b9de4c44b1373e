/** `amount` is a decimal string. Up to 15 significant digits, `Number` keeps every one of them. */
export const formatMoney = (
  amount: string,
  currency: string,
  locale: string,
): string =>
  Number(amount).toLocaleString(locale, { style: 'currency', currency });

export const getDecimalMark = (locale: string): string =>
  (0.5).toLocaleString(locale).charAt(1);
