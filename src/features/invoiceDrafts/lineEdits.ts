import {
  arePackSizesEqual,
  Decimal,
  getDisplayUnit,
  isCountUnit,
  parsePackSize,
  parseTypedDecimal,
  proposeNewProduct,
  proposePackSize,
  type LineKind,
  type PackSize,
  type Unit,
} from '../../domain';
import type {LineProduct} from '../../services/generatedApi';
import {fillAmount} from './draftAmounts';
import type {DraftLine} from './invoiceDraft';

const NO_MATCH = {product: null, newProduct: null, suggestedProducts: [], previousPrice: null};

export function getBaseUnit(line: DraftLine): Unit | null {
  return (line.product ?? line.newProduct)?.baseUnit ?? null;
}

export function isLineBlank({rawDescription, quantity, unitPrice, lineTotal}: DraftLine): boolean {
  return [rawDescription.trim(), quantity, unitPrice, lineTotal].every(text => text === '');
}

/** A new product takes the printed pack size, and its base unit follows the line's unit and size. */
function updateNewProduct(line: DraftLine, name = line.newProduct?.name): DraftLine {
  if (name === undefined) return line;
  const pack = line.packText === null ? line.proposedPack : line.pack;
  return {...line, pack, newProduct: {name, baseUnit: getDisplayUnit(pack?.unit ?? line.unit)}};
}

/** Proposes a new product without the server, which may later find a known one. */
export function proposeProduct(line: DraftLine): DraftLine {
  const name = line.kind === 'product' ? proposeNewProduct(line)?.name : undefined;
  return updateNewProduct({...line, ...NO_MATCH, matchSource: 'local'}, name);
}

/**
 * Follows a change of the size in the description. A size that came from the previous text is withdrawn, and one
 * that the user typed instead of it stays.
 */
function updatePrintedPack(line: DraftLine, rawDescription: string): DraftLine {
  // An extracted line's proposedPack can come from a column of its own, so a spelling correction keeps it.
  if (arePackSizesEqual(parsePackSize(line.rawDescription), parsePackSize(rawDescription))) return line;
  const proposedPack = proposePackSize({rawDescription, unit: line.unit});
  const isOverridden = line.packText !== null && !arePackSizesEqual(line.pack, line.proposedPack);
  return isOverridden ? {...line, proposedPack} : {...line, proposedPack, pack: null, packText: null};
}

export function setDescription(line: DraftLine, rawDescription: string): DraftLine {
  const edited: DraftLine = {
    ...updatePrintedPack(line, rawDescription),
    rawDescription,
    lowConfidenceFields: line.lowConfidenceFields.filter(field => field !== 'rawDescription'),
  };
  // Correcting the spelling of an extracted line must not lose its product.
  const keepsProduct = line.matchSource === 'user' || (line.product !== null && line.location !== null);
  return keepsProduct ? updateNewProduct({...edited, matchSource: 'user'}) : proposeProduct(edited);
}

export function setUnit(line: DraftLine, unit: Unit): DraftLine {
  const lowConfidenceFields = line.lowConfidenceFields.filter(field => field !== 'unit');
  if (unit === line.unit) return {...line, lowConfidenceFields};
  const proposedPack = proposePackSize({...line, unit}, line.proposedPack);
  return updateNewProduct({...line, unit, proposedPack, pack: null, packText: null, lowConfidenceFields});
}

/** Only a product line has a pack size field, so a size that could not be read is dropped. */
export function setKind(line: DraftLine, kind: LineKind): DraftLine {
  if (kind === line.kind) return line;
  const edited = {...line, kind, packText: line.pack && line.packText};
  if (kind === 'charge') return setUntracked(edited);
  return line.product ? {...edited, matchSource: 'user'} : proposeProduct(edited);
}

export function setDiscount(line: DraftLine, discountPct: string): DraftLine {
  return fillAmount({...line, discountPct, computedAmount: null}, 'lineTotal');
}

/** A line with no amounts yet takes the product's unit. */
export function setProduct(line: DraftLine, product: LineProduct): DraftLine {
  const isUnitUnset = line.location === null && line.unit === 'unit' && line.quantity === '';
  const edited: DraftLine = {
    ...line,
    ...NO_MATCH,
    product,
    matchSource: 'user',
    rawDescription: line.rawDescription || product.name,
    previousPrice: product.id === line.product?.id ? line.previousPrice : null,
    // Only a new product takes the printed size unasked.
    pack: line.packText === null && product.id !== line.product?.id ? null : line.pack,
  };
  return isUnitUnset ? setUnit(edited, product.baseUnit) : edited;
}

export function setNewProduct(line: DraftLine, name: string): DraftLine {
  return updateNewProduct(
    {...line, ...NO_MATCH, matchSource: 'user', rawDescription: line.rawDescription || name},
    name,
  );
}

export function setUntracked(line: DraftLine): DraftLine {
  return {...line, ...NO_MATCH, matchSource: 'user'};
}

/** Reads "6 x 2.5 kg" and "12 units". A bare number is in the unit of the line's product. */
function parsePackText(text: string, line: DraftLine): PackSize | null {
  const [, countText = '', unitText] = /^\s*([\d.,]+)\s*(units?|each)?\s*$/i.exec(text) ?? [];
  const quantity = parseTypedDecimal(countText);
  if (quantity === null) return parsePackSize(text);
  const productUnit = line.product?.baseUnit ?? 'unit';
  const unit = unitText || isCountUnit(productUnit) ? 'unit' : productUnit;
  return new Decimal(quantity).gt(0) ? {quantity, unit} : null;
}

export function setPackText(line: DraftLine, packText: string): DraftLine {
  return updateNewProduct({...line, packText, pack: parsePackText(packText, line)});
}

export function acceptPack(line: DraftLine, pack: PackSize, packText: string): DraftLine {
  return updateNewProduct({...line, packText, pack});
}

/** Withdraws the pack size that the previous supplier's alias gave, and lets the server match the line again. */
export function resetSupplierMatch(line: DraftLine): DraftLine {
  if (line.product === null) return line;
  return {
    ...line,
    matchSource: line.matchSource === 'user' ? 'user' : 'local',
    pack: line.packText === null ? null : line.pack,
  };
}

export function markLineChecked(line: DraftLine): DraftLine {
  return line.lowConfidenceFields.length === 0 ? line : {...line, lowConfidenceFields: []};
}
