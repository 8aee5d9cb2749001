import {getMedian} from '../../layout/geometry.ts';
import {MAIL_PROVIDER, STREET, SUPPLIER_TRADE} from '../../vocabulary/parties.ts';
import {getRelativeY, sumEvidence} from '../fields.ts';
import {areRelatedKeys, getNameKey, isBusinessName} from './nameKeys.ts';
import type {PrintedName} from './names.ts';
import type {LabelledParties} from './partyLabels.ts';
import {
  ADDRESS_SCORE,
  FOOTER_START_Y,
  LEGAL_FORM_SCORE,
  scoreDetails,
  scorePosition,
  scoreWording,
} from './scoreName.ts';
import {
  createSegment,
  findSegmentAbove,
  listSegmentsBelow,
  listSegmentsBeside,
  type Segment,
} from './segments.ts';

export interface NameCandidate extends PrintedName {
  key: string;
  segment: Segment;
  /** The details that follow the name. */
  block: Segment[];
  isLabelledCustomer: boolean;
  /** False for a bare name and address, which the customer has too. */
  hasSupplierTraits: boolean;
  score: number;
}

interface Context {
  segments: Segment[];
  parties: LabelledParties;
  domainKeys: string[];
  bodyTextHeight: number;
}

const MAX_BLOCK_ROW_COUNT = 7;
const LARGE_TEXT_RATIO = 1.25;
const MAX_SIZE_DIFFERENCE = 0.12;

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

/** Joins a name that is set on two rows: in the same type, or as a large word over the name of a trade. */
function joinSecondRow(first: Segment, second: Segment | undefined, isLarge: boolean): Segment {
  const [firstName, secondName] = [first.printedName, second?.printedName];
  if (!second || !firstName || !secondName || firstName.hasLegalForm || firstName.remainder) return first;
  if (areRelatedKeys(getNameKey(firstName.name), getNameKey(secondName.name))) return first;
  const hasSameSize = Math.abs(second.textHeight / first.textHeight - 1) < MAX_SIZE_DIFFERENCE;
  const isShort = second.words.length <= 2;
  const isLogo = isLarge && first.words.length === 1 && isShort && SUPPLIER_TRADE.test(second.normalizedText);
  const isContinuation = hasSameSize && (isLarge || (isShort && secondName.hasLegalForm));
  return isLogo || isContinuation
    ? createSegment([...first.words, ...second.words], first.row, first.page)
    : first;
}

/** True when the row above is a name or a street, which makes segment a slogan or a town. */
function isInsideBlock(segment: Segment, segments: Segment[]): boolean {
  const above = findSegmentAbove(segment, segments);
  if (!above || /^\p{Ll}/u.test(above.text)) return false;
  return above.printedName !== null || STREET.test(above.normalizedText);
}

function createCandidate(
  firstRow: Segment,
  {segments, parties, domainKeys, bodyTextHeight}: Context,
): NameCandidate | null {
  if (!firstRow.printedName) return null;
  const rowsBelow = listSegmentsBelow(firstRow, segments, MAX_BLOCK_ROW_COUNT);
  const sizeRatio = firstRow.textHeight / bodyTextHeight;
  const joinedRows = joinSecondRow(firstRow, rowsBelow[0], sizeRatio > LARGE_TEXT_RATIO);
  const segment = joinedRows.printedName ? joinedRows : firstRow;
  const printedName = joinedRows.printedName ?? firstRow.printedName;
  const isInFooter = getRelativeY(firstRow.page, firstRow.top) > FOOTER_START_Y;
  const imprint = isInFooter ? listSegmentsBeside(firstRow, segments) : [];
  const remainder = [printedName.remainder, ...imprint.map(({text}) => text)].join(' ');
  const {party, isName = false} = parties.get(firstRow) ?? {};
  const wordingScore = scoreWording(printedName, domainKeys);
  const detailsScore = scoreDetails(remainder, rowsBelow);
  const hasSupplierTraits =
    party === 'supplier' ||
    sizeRatio > LARGE_TEXT_RATIO ||
    detailsScore > ADDRESS_SCORE ||
    wordingScore > LEGAL_FORM_SCORE;
  const score =
    wordingScore +
    detailsScore +
    scorePosition(firstRow, sizeRatio) +
    (isInsideBlock(firstRow, segments) ? -1.5 : 0.5) +
    sumEvidence([
      [party === 'supplier' && isName, 4],
      [party === 'customer', -5],
    ]);
  const isLabelledCustomer = party === 'customer' && isName;
  const block = [...imprint, ...rowsBelow];
  return {
    ...printedName,
    key: getNameKey(printedName.name),
    segment,
    block,
    isLabelledCustomer,
    hasSupplierTraits,
    score,
  };
}

/** Evidence from the other occurrences of a name. */
function scoreRepetition(candidate: NameCandidate, candidates: NameCandidate[]): number {
  const occurrences = candidates.filter(other => areRelatedKeys(other.key, candidate.key));
  if (occurrences.some(({isLabelledCustomer}) => isLabelledCustomer)) return -4;
  return occurrences.filter(({segment}) => segment.page === candidate.segment.page).length > 1 ? 0.8 : 0;
}

/** Scores each possible business name on the pages as the supplier's. businessName is left out. */
export function listNameCandidates(
  segments: Segment[],
  parties: LabelledParties,
  businessName?: string,
): NameCandidate[] {
  const bodyTextHeight = getMedian(segments.map(segment => segment.textHeight));
  const context = {segments, parties, domainKeys: listDomainKeys(segments, parties), bodyTextHeight};
  const candidates = segments.flatMap(segment => createCandidate(segment, context) ?? []);
  return candidates
    .filter(({name}) => !isBusinessName(name, businessName))
    .map(candidate => ({...candidate, score: candidate.score + scoreRepetition(candidate, candidates)}));
}
