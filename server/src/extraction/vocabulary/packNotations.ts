export const DOZEN_NAMES = 'dozen|doz|dzn?|docenas?|douzaines?|dutzend|dtz|duzias?';
export const PIECE_NAMES =
  'ct|cnt|count|ea|pcs?|pces|pieces|uds?|unidades|pz|pezzi|stk?|stuck|stuks|rol|rolls';

const CONTAINER_NAMES = 'case|cs|box|pack|tray|ctn|carton|caja|colis|boite|caixa|doos';
const US_MEASURE_NAMES = 'lbs?|oz|gal|qt|pt|ltr?|l|kg|g|gr|ml|ct|ea|dz|pk';

/** Replacements on lower-case text, applied in order. */
export const PACK_NOTATIONS: {pattern: RegExp; replacement: string}[] = [
  {pattern: /[×*]/g, replacement: 'x'},
  // OCR reads 0 as O, and the litre sign as 1 or I.
  {pattern: /(?<=\d)o(?=o?\d* ?(?:ml|cl|g|gr|kg|lb|ct|ea)\b)|(?<=\do)o/g, replacement: '0'},
  {pattern: /(?<=\d ?)0z\b/g, replacement: 'oz'},
  {pattern: /(?<=\d ?[cm])[1i]\b/g, replacement: 'l'},
  {pattern: /(?<=x ?\d+(?:[.,]\d+)?)(?: 1| ?i)$/g, replacement: 'l'},
  {pattern: /(?<=\d) ?#(?!\d)/g, replacement: 'lb '},
  {pattern: /(?<=\d ?)ga\b/g, replacement: 'gal'},
  {pattern: /(?<=\d ?)z\b/g, replacement: 'oz'},
  {pattern: /(?<=\d)k(?=\b|x)/g, replacement: 'kg'},
  {pattern: /(?<=\d ?)litr\b/g, replacement: 'l'},
  {pattern: /(?<![\d/])1\/2 ?(?=gal\b|lb\b|kg\b)/g, replacement: '0.5'},
  // Italian prints the measure first: `kg 2,5 x 6`.
  {pattern: /(?<!\d ?)\b(kg|gr|lt|ml|cl)\.? ?(\d+(?:[.,]\d+)?)(?![\d.,/-]| ?[a-wyz%])/g, replacement: '$2$1'},
  // Drinks omit the litre sign: `20x0,5`.
  {pattern: /(?<=\b\d{1,2} ?x ?0[.,](?:2|25|33|5|50|7|70|75))$/g, replacement: 'l'},
  // Spanish prints the count of a case last: `50cl pet c-24`.
  {pattern: /(\d[\d.,]* ?(?:cl|ml|l|g|gr|kg))\b(.*) c[/-](\d{1,3})$/, replacement: '$2 $3x$1'},
  {pattern: /\b(\d{1,3})er\b(?! cru)/g, replacement: '$1 ct'},
  // `4/10 LB` is four of 10 lb. A fraction (`1/2 gal`) or a grade (`16/20`) in a description is not.
  {pattern: new RegExp(String.raw`^(\d{1,3}) ?/ ?(?=[\d.]+ ?(?:${US_MEASURE_NAMES})\b)`), replacement: '$1x'},
  {
    pattern: new RegExp(String.raw`(?<= )(?!1/[24]\b)(\d{1,2})/(?=[\d.]+ ?(?:lbs?|gal|ct|dz)$)`),
    replacement: '$1x',
  },
  {pattern: /\((\d{2,5})\)(?<!\(20\d\d\)(?<!2000\)))/g, replacement: ' $1 ct'},
  {
    pattern: new RegExp(String.raw`\(?(\d{1,5}) ?(?:per|/) ?(?:${CONTAINER_NAMES})\b`, 'g'),
    replacement: ' $1 ct',
  },
  {
    pattern: new RegExp(String.raw`(?:${CONTAINER_NAMES}) (?:of|de|da|van) (\d{1,5})$`),
    replacement: ' $1 ct',
  },
  {pattern: /(?<=[a-z]{3}) x ?(\d{3,4})$/, replacement: ' $1 ct'},
  {pattern: /(?<![\d.,x])1 ?x ?(\d{1,5})$/, replacement: ' $1 ct'},
];
