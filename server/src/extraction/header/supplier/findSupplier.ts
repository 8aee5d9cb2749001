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
import {areRelatedKeys, getNameKey, listDistinctiveWords} from './names.ts';
import {findLabelledParties} from './partyLabels.ts';
import {splitSegments, type Segment} from './segments.ts';
import {findSupplierTaxId, normalizeTaxId} from './taxIds.ts';

export interface Supplier {
  name: FieldReading | null;
  taxId: string | null;
}

type KnownSupplier = NonNullable<ExtractionHints['knownSuppliers']>[number];

const KNOWN_NAME_SCORE = 4;
const MIN_SCORE = 1.2;
const MIN_CLEAR_SCORE = 3.5;
const MIN_CLEAR_MARGIN = 1.5;
const MIN_TAX_ID_LENGTH = 8;
const LETTERHEAD_END_Y = 0.12;
const FOOTER_START_Y = 0.8;

/** The known supplier whose tax id is printed, with or without its country prefix. */
function findByTaxId(segments: Segment[], knownSuppliers: KnownSupplier[]) {
  const texts = segments.map(segment => normalizeTaxId(segment.text));
  return knownSuppliers.flatMap(supplier => {
    const taxId = normalizeTaxId(supplier.taxId ?? '').replace(/^[A-Z]{2}(?=.{8})/, '');
    const segment =
      taxId.length >= MIN_TAX_ID_LENGTH ? segments[texts.findIndex(text => text.includes(taxId))] : undefined;
    return segment ? [{supplier, segment}] : [];
  });
}

/** A trade name and a legal name share a word; a slogan or a town is in the name's own block. */
function isSameBusiness(first: NameCandidate, second: NameCandidate): boolean {
  const sharesWord = listDistinctiveWords(first.name).some(word => second.key.includes(word));
  return sharesWord || areRelatedKeys(first.key, second.key) || first.block.includes(second.segment);
}

/** When the name is only in a logo, the web or mail domain is the best guess. */
function guessFromDomain([domainKey]: string[]): FieldReading | null {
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
    candidates.find(other => other.hasLegalForm && other.score > 0 && other.key.startsWith(best.key)) ?? best
  );
}

export function findSupplier(
  pages: readonly PageLayout[],
  tableRows: ReadonlySet<Row>,
  hints: ExtractionHints,
): Supplier {
  const segments = pages.flatMap(page => splitSegments(page, tableRows));
  const parties = findLabelledParties(segments);
  const ownSegments = segments.filter(segment => parties.get(segment)?.party !== 'customer');
  const knownSuppliers = hints.knownSuppliers ?? [];
  const knownNames = new Map(knownSuppliers.map(({name}) => [getNameKey(name), name]));
  const candidates = listNameCandidates(segments, parties, hints.businessName).map(candidate => {
    const knownName = knownNames.get(candidate.key);
    return knownName ? {...candidate, name: knownName, score: candidate.score + KNOWN_NAME_SCORE} : candidate;
  });
  const best = selectBest(candidates, isSameBusiness);

  const [taxIdMatch, ...otherMatches] = findByTaxId(ownSegments, knownSuppliers);
  if (taxIdMatch && otherMatches.length === 0) {
    const {supplier} = taxIdMatch;
    const named = candidates.find(({key}) => areRelatedKeys(key, getNameKey(supplier.name)));
    const {page, words} = named?.segment ?? taxIdMatch.segment;
    // A clearly printed other name means that the stored id may be the business's own, or the supplier renamed.
    const isContradicted = !named && best !== null && best.score >= MIN_CLEAR_SCORE;
    const confidence = isContradicted ? CONFIDENCE.uncertain : CONFIDENCE.verified;
    return {name: createReading(supplier.name, confidence, page, words), taxId: supplier.taxId};
  }
  const guess = guessFromDomain(listDomainKeys(segments, parties));
  if (!best || best.score < (guess ? MIN_CLEAR_SCORE : MIN_SCORE)) return {name: guess, taxId: null};

  const isKnown = knownNames.has(best.key);
  const {name, segment} = isKnown ? best : findFullestName(best, candidates);
  const isClear =
    best.score >= MIN_CLEAR_SCORE &&
    best.margin >= MIN_CLEAR_MARGIN &&
    (isKnown || isReadReliably(segment.words));
  const supplierBlock = candidates
    .filter(({key}) => areRelatedKeys(key, best.key))
    .flatMap(other => [other.segment, ...other.block]);
  const marginSegments = ownSegments.filter(({page, top}) => {
    const y = getRelativeY(page, top);
    return y < LETTERHEAD_END_Y || y > FOOTER_START_Y;
  });
  return {
    name: createReading(name, isClear ? CONFIDENCE.clear : CONFIDENCE.uncertain, segment.page, segment.words),
    taxId: findSupplierTaxId(
      supplierBlock.filter(other => parties.get(other)?.party !== 'customer'),
      marginSegments,
    ),
  };
}
