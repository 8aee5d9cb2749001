import {MAX_NAME_LENGTH} from './limits.ts';
import {arePackSizesEqual, getPackSize, removePackSize, type PackFields, type PackSize} from './packSize.ts';
import {normalizeText} from './text.ts';
import {areUnitsConvertible, getDisplayUnit, isCountUnit, type Unit} from './units.ts';

export interface NewProduct {
  name: string;
  baseUnit: Unit;
}

export interface ProposalLine extends PackFields {
  rawDescription: string;
  unit: Unit;
  proposedPack: PackSize | null;
}

function getEffectivePack(line: ProposalLine): PackSize | null {
  return isCountUnit(line.unit) ? (getPackSize(line) ?? line.proposedPack) : null;
}

/** Removes a leading item code and stray punctuation, and lowers the case of text printed in capitals. */
function formatProductName(description: string): string {
  const text = description
    .replace(/^\s*\d{5,}\s+/, '')
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,;:*.-]+|[\s,;:*/(-]+$/g, '');
  const lettersOutsideSizes = text.replace(/\S*\d\S*/g, '');
  const name = lettersOutsideSizes === lettersOutsideSizes.toUpperCase() ? text.toLowerCase() : text;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function truncateName(name: string, maxLength: number): string {
  return name
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function appendPackSize(name: string, pack: PackSize): string {
  const suffix = ` ${pack.quantity} ${pack.unit}`;
  return truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

function getNameWithoutSize(line: ProposalLine): string {
  const name = getEffectivePack(line) ? formatProductName(removePackSize(line.rawDescription)) : '';
  return name || formatProductName(line.rawDescription);
}

function getNameWithSize(line: ProposalLine): string {
  const pack = getEffectivePack(line);
  const name = formatProductName(line.rawDescription);
  return pack && removePackSize(name) === name ? appendPackSize(name, pack) : name;
}

/**
 * Proposes a product for each line of one invoice, or null for a line without a description. A name leaves out the
 * pack size, so that a smaller pack at the same price shows as an increase. Lines that would share a name while
 * their sizes differ keep the size: a can and a bottle are two products.
 */
export function proposeNewProducts(lines: readonly ProposalLine[]): (NewProduct | null)[] {
  const entries = lines.map(line => {
    const name = getNameWithoutSize(line);
    return {line, name, nameKey: normalizeText(name), pack: getEffectivePack(line)};
  });
  return entries.map(({line, name, nameKey, pack}) => {
    if (!name) return null;
    const hasOtherSize = entries.some(
      other => other.nameKey === nameKey && !arePackSizesEqual(other.pack, pack),
    );
    return {
      name: truncateName(hasOtherSize ? getNameWithSize(line) : name, MAX_NAME_LENGTH),
      baseUnit: getDisplayUnit(pack?.unit ?? line.unit),
    };
  });
}

export function proposeNewProduct(line: ProposalLine): NewProduct | null {
  return proposeNewProducts([line])[0] ?? null;
}

/**
 * A product that is priced per case or unit cannot hold two pack sizes, whose prices would be averaged. Lines that
 * name one such newProduct with different sizes get a product each, with the size in its name.
 */
export function separateNewProductsByPackSize<Line extends ProposalLine & {newProduct: NewProduct | null}>(
  lines: readonly Line[],
): Line[] {
  const entries = lines.map(line => {
    const {newProduct, unit} = line;
    const pack = getEffectivePack(line);
    const isPricedPerPack = pack && newProduct?.baseUnit === unit && !areUnitsConvertible(pack.unit, unit);
    return {line, pack, key: isPricedPerPack ? `${unit} ${normalizeText(newProduct.name)}` : null};
  });
  return entries.map(({line, pack, key}) => {
    if (!key || !pack || !line.newProduct) return line;
    if (entries.every(other => other.key !== key || arePackSizesEqual(other.pack, pack))) return line;
    return {...line, newProduct: {...line.newProduct, name: appendPackSize(line.newProduct.name, pack)}};
  });
}
