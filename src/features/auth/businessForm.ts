import {data as currencies} from 'currency-codes';
import {z} from 'zod';
import type {Option} from '../../components/overlay/OptionSheet';
import {MAX_ALERT_THRESHOLD_PCT, MAX_NAME_LENGTH} from '../../domain';

/** ISO 4217 codes that start with X are metals and accounting units, except these. */
const SUPRANATIONAL_CURRENCIES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];
const COMMON_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'USD'];
const THRESHOLD_MESSAGE = `Enter a number from 0 to ${MAX_ALERT_THRESHOLD_PCT}, with up to 2 decimals.`;

export const CURRENCY_OPTIONS: Option<string>[] = currencies
  .filter(({code}) => !code.startsWith('X') || SUPRANATIONAL_CURRENCIES.includes(code))
  .sort(
    (a, b) =>
      Number(COMMON_CURRENCIES.includes(b.code)) - Number(COMMON_CURRENCIES.includes(a.code)) ||
      a.code.localeCompare(b.code),
  )
  .map(({code, currency}) => ({value: code, label: `${code} · ${currency}`}));

export const businessFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter the name of your business.')
    .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`),
  currency: z.string().min(1, 'Choose a currency.'),
  alertThresholdPct: z
    .string()
    .transform(text => text || '0')
    .refine(
      text => /^\d+(\.\d{1,2})?$/.test(text) && Number(text) <= MAX_ALERT_THRESHOLD_PCT,
      THRESHOLD_MESSAGE,
    ),
});
