import {getMedian} from '../../layout/geometry.ts';
import {normalizeText} from '../../layout/normalizeText.ts';
import {
  CONTACT,
  CUSTOMER_TRADE,
  MAIL_PROVIDER,
  POSTCODE,
  REGISTRATION,
  STREET,
  SUPPLIER_TRADE,
} from '../../vocabulary/parties.ts';
import {getRelativeY} from '../fields.ts';
import {areRelatedKeys, getNameKey, isBusinessName, listDistinctiveWords, type PrintedName} from './names.ts';
import type {LabelledParties} from './partyLabels.ts';
import {
  createSegment,
  findSegmentAbove,
  listSegmentsBelow,
  listSegmentsBeside,
  type Segment,
} from './segments.ts';
import {parseTaxId} from './taxIds.ts';

export interface NameCandidate extends PrintedName {
  key: string;
  segment: Segment;
  /** The rows below the name. */
  block: Segment[];
  score: number;
}

export const FOOTER_START_Y = 0.8;
const MAX_BLOCK_ROW_COUNT = 7;
const LARGE_TEXT_RATIO = 1.25;

/** The names of the web and mail domains on the pages: "hartley" for orders@hartley.co.uk. */
export function listDomainKeys(segments: Segment[], parties: LabelledParties): string[] {
  return segments
    .filter(segment => parties.get(segment)?.party !== 'customer')
    .flatMap(({normalizedText}) => [
      ...normalizedText.matchAll(/(?:@|www\.|\/\/(?!www))([a-z0-9-]{3,})\.[a-z]{2}/g),
    ])
    .map(match => match[1] ?? '')
    .filter(domain => !MAIL_PROVIDER.test(domain))
    .map(domain => domain.replaceAll('-', ''));
}

function scoreDomain(name: string, domainKeys: string[]): number {
  const key = getNameKey(name);
  const words = listDistinctiveWords(name);
  if (domainKeys.includes(key)) return 3.2;
  return domainKeys.some(
    domainKey => areRelatedKeys(key, domainKey) || words.some(word => domainKey.includes(word)),
  )
    ? 2.2
    : 0;
}

/** Joins a name that is set on two rows in the same type. */
function joinSecondRow(segment: Segment, second: Segment | undefined, isLarge: boolean): Segment {
  const [firstName, secondName] = [segment.printedName, second?.printedName];
  if (!second || !firstName || firstName.hasLegalForm || firstName.remainder || !secondName) return segment;
  const hasSameSize = Math.abs(second.textHeight / segment.textHeight - 1) < 0.12;
  const isContinuation = isLarge || (secondName.hasLegalForm && second.words.length <= 2);
  const isRepetition = areRelatedKeys(getNameKey(firstName.name), getNameKey(secondName.name));
  if (!hasSameSize || !isContinuation || isRepetition) return segment;
  return createSegment([...segment.words, ...second.words], segment.row, segment.page);
}

/** Evidence from the text that follows a name: a supplier prints contact and registration details. */
function scoreDetails(remainder: string, block: Segment[]): number {
  const details = [remainder, ...block.map(({text}) => text)].join('\n');
  const normalizedDetails = normalizeText(details);
  const hasAddress = (text: string): boolean => STREET.test(text) || POSTCODE.test(text);
  return (
    (hasAddress(normalizedDetails) ? 1 : 0) +
    (hasAddress(normalizeText(remainder)) ? 1.2 : 0) +
    (REGISTRATION.test(normalizeText(remainder)) ? 1.5 : 0) +
    (CONTACT.test(normalizedDetails) ? 1.2 : 0) +
    (REGISTRATION.test(normalizedDetails) ? 1 : parseTaxId(details) ? 0.6 : 0)
  );
}

function scoreWording({name, hasLegalForm}: PrintedName, domainKeys: string[]): number {
  const normalizedName = normalizeText(name);
  const isSupplierTrade = SUPPLIER_TRADE.test(normalizedName);
  const isSingleWord = !hasLegalForm && /^\p{L}{1,9}$/u.test(name);
  return (
    (hasLegalForm ? 2 : 0) +
    (isSupplierTrade ? 0.8 : 0) +
    scoreDomain(name, domainKeys) -
    (isSingleWord ? (isSupplierTrade ? 3 : 0.5) : 0) -
    (CUSTOMER_TRADE.test(normalizedName) && !isSupplierTrade ? 1.5 : 0) -
    (STREET.test(normalizedName) && !hasLegalForm && !isSupplierTrade ? 1.5 : 0) -
    (/^\p{Ll}/u.test(name) ? 1 : 0) -
    (getNameKey(name).length < 5 ? 1 : 0)
  );
}

function scorePosition(segment: Segment, sizeRatio: number, isBlockStart: boolean): number {
  const y = getRelativeY(segment.page, segment.top);
  const topScore = segment.page.pageIndex === 0 ? Math.max(0, 2 - 10 * y) : 0;
  const leftScore = 0.5 * (0.5 - segment.left / segment.page.width);
  const sizeScore = Math.min(3.5, Math.max(0, 4 * (sizeRatio - 1.1))) * (y < 0.35 ? 1 : 0.3);
  return (
    topScore + sizeScore + (isBlockStart ? 0.5 : -1.5) - (y > 0.35 && y < FOOTER_START_Y ? 1 : 0) + leftScore
  );
}

/** Scores each possible business name on the pages as the supplier's. businessName is left out. */
export function listNameCandidates(
  segments: Segment[],
  parties: LabelledParties,
  businessName?: string,
): NameCandidate[] {
  const domainKeys = listDomainKeys(segments, parties);
  const bodyHeight = getMedian(segments.map(segment => segment.textHeight));
  const candidates = segments.flatMap(firstRow => {
    if (!firstRow.printedName) return [];
    const block = listSegmentsBelow(firstRow, segments, MAX_BLOCK_ROW_COUNT);
    const sizeRatio = firstRow.textHeight / bodyHeight;
    const segment = joinSecondRow(firstRow, block[0], sizeRatio > LARGE_TEXT_RATIO);
    const {printedName} = segment;
    if (!printedName) return [];
    const above = findSegmentAbove(firstRow, segments);
    const continuesBlock =
      above && !/^\p{Ll}/u.test(above.text) && (above.printedName ?? STREET.test(above.normalizedText));
    const isInFooter = getRelativeY(firstRow.page, firstRow.top) > FOOTER_START_Y;
    const imprint = isInFooter ? listSegmentsBeside(firstRow, segments) : [];
    const remainder = [printedName.remainder, ...imprint.map(({text}) => text)].join(' ');
    const labelled = parties.get(firstRow);
    const score =
      scoreWording(printedName, domainKeys) +
      scoreDetails(remainder, block) +
      scorePosition(firstRow, sizeRatio, !continuesBlock) +
      (labelled?.party === 'supplier' && labelled.isName ? 4 : 0) -
      (labelled?.party === 'customer' ? 5 : 0);
    const isCustomer = labelled?.party === 'customer' && labelled.isName;
    return [
      {
        ...printedName,
        key: getNameKey(printedName.name),
        segment,
        block: [...imprint, ...block],
        score,
        isCustomer,
      },
    ];
  });

  const customerKeys = candidates.filter(({isCustomer}) => isCustomer).map(({key}) => key);

  return candidates
    .filter(({name}) => !isBusinessName(name, businessName))
    .map(candidate => {
      const isRepeated = candidates.some(
        other =>
          other.segment.page === candidate.segment.page &&
          other !== candidate &&
          areRelatedKeys(other.key, candidate.key),
      );
      const isCustomer = customerKeys.some(key => areRelatedKeys(key, candidate.key));
      return {...candidate, score: candidate.score + (isCustomer ? -4 : isRepeated ? 0.8 : 0)};
    });
}
