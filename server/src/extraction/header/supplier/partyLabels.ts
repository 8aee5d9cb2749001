import {getHorizontalOverlap} from '../../layout/geometry.ts';
import {normalizeText} from '../../layout/normalizeText.ts';
import {
  CUSTOMER_LABEL,
  NAME_LABEL,
  OTHER_PARTY_FIELD,
  SHORT_CUSTOMER_LABEL,
  SUPPLIER_LABEL,
} from '../../vocabulary/parties.ts';
import {hasAny, readMeaning} from '../cells/concepts.ts';

import {isBusinessName} from './nameKeys.ts';
import {listSegmentsBelow, takeParagraph, type Segment} from './segments.ts';

type Party = 'supplier' | 'customer';
export type LabelledParties = Map<Segment, {party: Party; isName: boolean}>;

/** In text heights. */
const MAX_VERTICAL_GAP = 3;
const MAX_HORIZONTAL_GAP = 10;
const MAX_INDENT = 6;

const MAX_BLOCK_ROW_COUNT = 5;
/** A number or a tax id may precede the name. */
const MAX_NAME_ROW_COUNT = 3;

function readPartyLabel({text, normalizedText}: Segment): Party | null {
  const isSupplier = SUPPLIER_LABEL.test(normalizedText);
  if (!isSupplier && !CUSTOMER_LABEL.test(normalizedText) && !SHORT_CUSTOMER_LABEL.test(normalizedText))
    return null;
  const [labelText = ''] = text.split(':');
  const isOtherField =
    hasAny(readMeaning(labelText), 'number', 'reference', 'order', 'date') ||
    OTHER_PARTY_FIELD.test(normalizeText(labelText));
  if (isOtherField) return null;
  return isSupplier ? 'supplier' : 'customer';
}

/** The segment with the name that label announces: the label itself, the next one in its row, or the one below. */
function findNamedSegment(label: Segment, segments: Segment[]): Segment | undefined {
  if (label.printedName) return label;
  if (/\d/.test(label.text)) return undefined;
  const followers = segments.slice(segments.indexOf(label) + 1).filter(other => other.page === label.page);
  const segmentsBelow = followers.filter(other => {
    const isInColumn =
      getHorizontalOverlap(label, other) > 0 ||
      Math.abs(other.left - label.left) < MAX_INDENT * label.textHeight;
    return (
      other.row !== label.row &&
      isInColumn &&
      other.top - label.bottom < MAX_VERTICAL_GAP * label.textHeight &&
      !readPartyLabel(other)
    );
  });
  const [below] = segmentsBelow
    .filter(other => other.row === segmentsBelow[0]?.row)
    .sort((first, second) => Math.abs(first.left - label.left) - Math.abs(second.left - label.left));
  const [next] = followers;
  const isBeside = next?.row === label.row && next.left - label.right < MAX_HORIZONTAL_GAP * label.textHeight;
  const isBelowAligned = below && Math.abs(below.left - label.left) < label.textHeight && below.printedName;
  return isBeside && !isBelowAligned && !readPartyLabel(next) ? next : below;
}

/** Maps each segment of a block that starts with businessName, or a label such as "Bill to", to its party. */
export function findLabelledParties(segments: Segment[], businessName?: string): LabelledParties {
  const parties: LabelledParties = new Map();
  for (const label of segments) {
    // "Name:" means the customer only outside a labelled block.
    if (parties.has(label) && NAME_LABEL.test(label.normalizedText)) continue;
    const isOwnName = label.printedName !== null && isBusinessName(label.printedName.name, businessName);
    const party = isOwnName ? 'customer' : readPartyLabel(label);
    const namedSegment = party && findNamedSegment(label, segments);
    if (!party || !namedSegment) continue;
    const block = takeParagraph([
      namedSegment,
      ...listSegmentsBelow(namedSegment, segments, MAX_BLOCK_ROW_COUNT),
    ]);
    const nameRow = block.slice(0, MAX_NAME_ROW_COUNT).find(segment => segment.printedName);
    for (const segment of block) parties.set(segment, {party, isName: segment === nameRow});
  }
  return parties;
}
