const COUNTRIES = {
  GBP: 'GB GG IM JE',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  USD: 'US PR',
  CAD: 'CA',
  AUD: 'AU',
  NZD: 'NZ',
};

/** What a new plan counts in. Elsewhere, amounts are plain numbers until the family names a currency. */
export function usualCurrency(region: string | null): string | null {
  return Object.entries(COUNTRIES).find(([, countries]) => region && countries.includes(region))?.[0] ?? null;
}
