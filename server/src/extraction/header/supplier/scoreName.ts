import {normalizeText} from '../../layout/normalizeText.ts';
import {
  CONTACT,
  CUSTOMER_TRADE,
  POSTCODE,
  REGISTRATION,
  SHARE_CAPITAL,
  STREET,
  SUPPLIER_TRADE,
} from '../../vocabulary/parties.ts';
import {getRelativeY, isReceipt, sumEvidence} from '../fields.ts';
import {areRelatedKeys, getNameKey, listDistinctiveWords} from './nameKeys.ts';
import type {PrintedName} from './names.ts';
import type {Segment} from './segments.ts';
import {parseTaxId} from './taxIds.ts';

/** In relative y: the line table lies between the header and the footer. */
const HEADER_END_Y = 0.35;
export const FOOTER_START_Y = 0.8;
const MAX_SIZE_SCORE = 3.5;
export const LEGAL_FORM_SCORE = 2;
export const ADDRESS_SCORE = 1;

/** Evidence from the name itself. */
export function scoreWording({name, hasLegalForm}: PrintedName, domainKeys: string[]): number {
  const normalizedName = normalizeText(name);
  const key = getNameKey(name);
  const words = listDistinctiveWords(name);
  const isSupplierTrade = SUPPLIER_TRADE.test(normalizedName);
  const isSingleWord = !hasLegalForm && /^\p{L}{1,9}$/u.test(name);
  return sumEvidence([
    [hasLegalForm, LEGAL_FORM_SCORE],
    [
      domainKeys.some(domain => areRelatedKeys(key, domain) || words.some(word => domain.includes(word))),
      2.2,
    ],
    [domainKeys.includes(key), 1],
    [isSupplierTrade, 0.8],
    [isSingleWord, -0.5],
    // One word of a logo, such as "Seafood".
    [isSingleWord && isSupplierTrade, -2.5],
    [CUSTOMER_TRADE.test(normalizedName) && !isSupplierTrade, -2.5],
    [STREET.test(normalizedName) && !hasLegalForm && !isSupplierTrade, -1.5],
    [/^\p{Ll}/u.test(name), -1],
    [key.length < 5, -1],
  ]);
}

/** Evidence from the rest of the name's row and the rows below: a supplier prints its contact and registration. */
export function scoreDetails(remainder: string, block: Segment[]): number {
  const details = [remainder, ...block.map(({text}) => text)].join('\n');
  const [normalizedRemainder, normalizedDetails] = [normalizeText(remainder), normalizeText(details)];
  const hasAddress = (text: string): boolean => STREET.test(text) || POSTCODE.test(text);
  const hasRegistration = REGISTRATION.test(normalizedDetails);
  return sumEvidence([
    [hasAddress(normalizedDetails), ADDRESS_SCORE],
    [hasAddress(normalizedRemainder), 1.2],
    [CONTACT.test(normalizedDetails), 1.2],
    [hasRegistration || parseTaxId(details) !== null, 0.6],
    [hasRegistration, 0.4],
    [REGISTRATION.test(normalizedRemainder), 1.5],
    // A company states its share capital, and a branch does not.
    [SHARE_CAPITAL.test(normalizedDetails), 1.5],
  ]);
}

/** Evidence from the type size, as a multiple of the body text's, and the position: large, high and left is best. */
export function scorePosition({page, top, left}: Segment, sizeRatio: number): number {
  const y = getRelativeY(page, top);
  // A receipt starts with the name of the shop.
  const topScore = page.pageIndex === 0 ? Math.max(0, 2 - 10 * y) * (isReceipt(page) ? 2 : 1) : 0;
  const leftScore = 0.5 * (0.5 - left / page.width);
  const sizeScore =
    Math.min(MAX_SIZE_SCORE, Math.max(0, 4 * (sizeRatio - 1.1))) * (y < HEADER_END_Y ? 1 : 0.3);
  return topScore + leftScore + sizeScore - (y > HEADER_END_Y && y < FOOTER_START_Y ? 1 : 0);
}
