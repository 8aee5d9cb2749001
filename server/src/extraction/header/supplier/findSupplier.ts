import type {PageLayout, Row} from '../../layout/types.ts';
import type {ExtractionHints} from '../../types.ts';
import {
  CONFIDENCE,
  createReading,
  getRelativeY,
  isReadReliably,
  selectBest,
  type FieldReading,
} from '../fields.ts';
import {listDomainKeys, listNameCandidates, type NameCandidate} from './candidates.ts';
import {areRelatedKeys, getNameKey, isMisreadKey, listDistinctiveWords} from './nameKeys.ts';
import {findLabelledParties} from './partyLabels.ts';
import {FOOTER_START_Y} from './scoreName.ts';
import {splitSegments, type Segment} from './segments.ts';
import {areEqualTaxIds, findSupplierTaxId} from './taxIds.ts';

export interface Supplier {
  name: FieldReading | null;
  taxId: string | null;
}

type KnownSupplier = NonNullable<ExtractionHints['knownSuppliers']>[number] & {key: string};

const KNOWN_NAME_SCORE = 4;

const MAX_DOUBTFUL_CONFIDENCE = 0.65;
const MIN_SCORE = 1.2;
const MIN_CLEAR_SCORE = 3.5;
const MIN_CLEAR_MARGIN = 1.5;

const LETTERHEAD_END_Y = 0.12;

/** The known supplier of that name. A long name from OCR may have misread letters. */
function findByName(
  {key, segment}: NameCandidate,
  knownSuppliers: KnownSupplier[],
): KnownSupplier | undefined {
  const exactMatch = knownSuppliers.find(supplier => supplier.key === key);
  if (exactMatch || segment.page.source !== 'ocr') return exactMatch;
  return knownSuppliers.find(supplier => isMisreadKey(key, supplier.key));
}

/** A trade name and a legal name share a word; a slogan or a town is in the name's own block. */
function isSameBusiness(first: NameCandidate, second: NameCandidate): boolean {
  const sharesWord = listDistinctiveWords(first.name).some(word => second.key.includes(word));
  return sharesWord || areRelatedKeys(first.key, second.key) || first.block.includes(second.segment);
}

/** When the name is only in a logo, the web or mail domain is the best guess. */
function guessFromDomain(domainKeys: string[], businessName = ''): FieldReading | null {
  const domainKey = domainKeys.find(key => !areRelatedKeys(key, getNameKey(businessName)));
  if (!domainKey) return null;
  return {
    value: domainKey.charAt(0).toUpperCase() + domainKey.slice(1),
    confidence: CONFIDENCE.guessed,
    location: undefined,
  };
}

/** Prefers the full legal name to a logo that abbreviates it. */
function findFullestName(best: NameCandidate, candidates: NameCandidate[]): NameCandidate {
  if (best.hasLegalForm) return best;
  return (
    candidates.find(
      other =>
        other.hasLegalForm &&
        other.score > 0 &&
        (other.key.includes(best.key) || isMisreadKey(best.key, other.key)),
    ) ?? best
  );
}

function findTaxId(
  best: NameCandidate | null,
  candidates: NameCandidate[],
  ownSegments: Segment[],
): string | null {
  const listSegments = (matches: NameCandidate[]): Segment[] =>
    matches.flatMap(({segment, block}) => [segment, ...block]);
  const supplierSegments = listSegments(candidates.filter(({key}) => best && areRelatedKeys(key, best.key)));
  const otherPartySegments = listSegments(
    candidates.filter(other => best && other.hasLegalForm && !isSameBusiness(best, other)),
  );
  const marginSegments = ownSegments.filter(segment => {
    const y = getRelativeY(segment.page, segment.top);
    return (y < LETTERHEAD_END_Y || y > FOOTER_START_Y) && !otherPartySegments.includes(segment);
  });
  return findSupplierTaxId(
    supplierSegments.filter(segment => ownSegments.includes(segment)),
    marginSegments,
  );
}

function createNameReading(
  best: NameCandidate & {margin: number},
  candidates: NameCandidate[],
  isKnown: boolean,
): FieldReading {
  const {name, segment} = isKnown ? best : findFullestName(best, candidates);
  const isClear =
    best.score + Math.min(1, best.margin / 3) >= MIN_CLEAR_SCORE && best.margin >= MIN_CLEAR_MARGIN;
  const isReliable = isKnown || (best.hasSupplierTraits && isReadReliably(segment.words));
  // Graded, so that two doubtful readings of one document can be compared.
  const doubtfulConfidence = Math.min(MAX_DOUBTFUL_CONFIDENCE, CONFIDENCE.guessed + best.score / 25);
  return createReading(
    name,
    isClear && isReliable ? CONFIDENCE.clear : doubtfulConfidence,
    segment.page,
    segment.words,
  );
}

/** A known supplier is returned under its stored name. The business's own name is never returned. */
export function findSupplier(
  pages: readonly PageLayout[],
  tableRows: ReadonlySet<Row>,
  hints: ExtractionHints,
): Supplier {
  const segments = pages.flatMap(page => splitSegments(page, tableRows));
  const parties = findLabelledParties(segments, hints.businessName);
  const knownSuppliers = (hints.knownSuppliers ?? []).map(supplier => ({
    ...supplier,
    key: getNameKey(supplier.name),
  }));
  const candidates = listNameCandidates(segments, parties, hints.businessName).map(candidate => {
    const knownName = findByName(candidate, knownSuppliers)?.name;
    return knownName ? {...candidate, name: knownName, score: candidate.score + KNOWN_NAME_SCORE} : candidate;
  });
  const guess = guessFromDomain(listDomainKeys(segments, parties), hints.businessName);
  const minScore = guess ? MIN_CLEAR_SCORE : MIN_SCORE;
  const best = selectBest(candidates, isSameBusiness);
  const named = best && best.score >= minScore ? best : null;
  const isKnown = knownSuppliers.some(({name}) => name === named?.name);
  const name = named ? createNameReading(named, candidates, isKnown) : guess;

  const taxId = findTaxId(
    named,
    candidates,
    segments.filter(segment => parties.get(segment)?.party !== 'customer'),
  );
  const taxIdOwner = knownSuppliers.find(
    supplier => taxId && supplier.taxId && areEqualTaxIds(supplier.taxId, taxId),
  );
  if (!taxIdOwner) return {name, taxId};
  const confidence = isKnown && taxIdOwner.name !== named?.name ? CONFIDENCE.uncertain : CONFIDENCE.verified;
  return {name: {value: taxIdOwner.name, confidence, location: name?.location}, taxId: taxIdOwner.taxId};
}
