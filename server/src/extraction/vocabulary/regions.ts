import {createTermPattern} from './termPattern.ts';

/** Marks that name one currency. They apply to text as printed. */
export const CURRENCY_MARKS: Record<string, RegExp> = {
  EUR: /€|(?<![A-Za-z])(EUR|EUROS?|[Ee]uros?)(?![A-Za-z-])/g,
  GBP: /£|(?<![A-Za-z])GBP(?![A-Za-z])/g,
  USD: /US\$|(?<![A-Za-z])USD(?![A-Za-z])/g,
  CAD: /\bCA?\$|(?<![A-Za-z])CAD(?![A-Za-z.:])/g,
  AUD: /\bAU?\$|(?<![A-Za-z])AUD(?![A-Za-z])/g,
  NZD: /NZ\$|\bNZD\b/g,
  CHF: /(?<![A-Za-z])CHF(?![A-Za-z])/g,
  MYR: /\bMYR\b|\(RM\)|\bRM ?(?=\d+\.\d\d)/g,
  BRL: /\bR\$|\bBRL\b/g,
  INR: /₹|\bINR\b/g,
  MXN: /\bMXN\b/g,
  SGD: /\bSGD\b/g,
  ZAR: /\bZAR\b/g,
  AED: /\bAED\b/g,
  SEK: /\bSEK\b/g,
  NOK: /\bNOK\b/g,
  DKK: /\bDKK\b/g,
  PLN: /\bPLN\b/g,
  CZK: /\bCZK\b/g,
};

const US_STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** These count as a state only after a comma: "Customer ID 30418", "DE 80333 München". */
const WORDS_LIKE_STATES = 'AL|CO|DE|ID|IN|LA|OR';
const US_POSTCODE = String.raw`(, ?|(?<![A-Z])(?!${WORDS_LIKE_STATES}))(${US_STATES})[.,]? ?\d{5}(?![\d/])`;

/** Addresses, telephone numbers and taxes that place an English document. They apply to text as printed. */
export const REGION_MARKS = {
  unitedStates: new RegExp(
    String.raw`${US_POSTCODE}|\b\d{5}-\d{4}\b|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}\b|\bUSA\b|\bUSD\b|[Ss]ales [Tt]ax|SALES TAX`,
  ),
  canada: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\b(HST|PST|QST|TPS|TVQ)\b/,
  australia: /\bABN\b|\b(NSW|VIC|QLD|TAS|ACT|WA|SA|NT),? \d{4}\b/,
  dayFirst:
    /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\bV\.?A\.?T\b|\bGST\b|\bIBAN\b|[£€]|\b(GBP|EUR|CHF|RM)\b|\bS[Dd][Nn]\b/,
};

/** Registrations, VAT numbers, postcodes and bank accounts that place a business in a currency's area. */
export const CURRENCY_AREA_MARKS: Record<string, RegExp> = {
  EUR: /\b(SIRE[TN]|C\.?I\.?F\b|P\.? ?IVA|Partita IVA|USt\.?-? ?Id|K[vV]K|NIPC|Contribuinte|(AT|BE|DE|ES|FR|IE|IT|NL|PT) ?U?\d{2} ?\d{3,})/,
  GBP: /\bGB ?\d{3} ?\d{4}|\bSort [Cc]ode\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  CHF: /\bCHE-?\d{3}/,
  USD: new RegExp(US_POSTCODE),
  CAD: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\b(HST|QST|TVQ)\b/,
  AUD: /\bABN\b/,
  MYR: /\bSDN\.? ?BHD\b/i,
};

/** Invoice words of the six supported languages other than English, all of which write the day first. */
export const NON_ENGLISH_TERM =
  createTermPattern(`factura, fecha, importe, cantidad, precio, iva, facture, montant, tva,
  ttc, prix, rechnung, datum, betrag, menge, mwst, summe, fattura, totale, importo, prezzo, fatura, preco, valor, factuur,
  btw, totaal, bedrag, aantal`);
