import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/query.ts';
import {proposeNewProducts, separateNewProductsByPackSize, type NewProduct} from '../../domain/newProduct.ts';
import {arePackSizesEqual, getPackSize, proposePackSize, type PackSize} from '../../domain/packSize.ts';
import {getAliasKey, normalizeText} from '../../domain/text.ts';
import {areUnitsConvertible} from '../../domain/units.ts';
import type {LineProduct} from '../invoices/lineSchemas.ts';
import type {MatchedInvoice, MatchedLine, StoredInvoice} from '../invoices/types.ts';
import {insertProducts, selectResolvedProducts} from '../products/queries.ts';
import {insertSupplier, selectSupplierById} from '../suppliers/queries.ts';
import {selectAliasesByKey, selectKnownSuppliers, selectProductsByName, type Alias} from './queries.ts';
import {findSupplier} from './supplierMatching.ts';

type NamedProduct = LineProduct & {normalizedName: string};

interface MatchOptions {
  isPreview?: boolean;
}

async function matchSupplier(db: Database, invoice: StoredInvoice): Promise<MatchedInvoice['supplier']> {
  const {businessId, supplierId, newSupplier} = invoice;
  if (supplierId) return selectSupplierById(db, businessId, supplierId);
  return (newSupplier && findSupplier(await selectKnownSuppliers(db, businessId), newSupplier)) ?? null;
}

function assignProduct(line: MatchedLine, product: LineProduct | undefined): MatchedLine {
  return product ? {...line, productId: product.id, product, newProduct: null} : line;
}

function findReusableProduct(
  products: NamedProduct[],
  {name, baseUnit}: NewProduct,
): NamedProduct | undefined {
  const normalizedName = normalizeText(name);
  return products.find(
    product => product.normalizedName === normalizedName && areUnitsConvertible(baseUnit, product.baseUnit),
  );
}

/** A typed line that is saved without a product is untracked, so outside a preview only extracted lines propose. */
function addProposals(lines: MatchedLine[], {isPreview}: MatchOptions): MatchedLine[] {
  const needsProposal = (line: MatchedLine): boolean =>
    line.isProductPending && !line.product && (isPreview || line.pageNumber !== null);
  const proposals = lines.some(needsProposal) ? proposeNewProducts(lines) : [];
  return lines.map((line, index) => {
    const newProduct = needsProposal(line) ? (proposals[index] ?? null) : line.newProduct;
    return {...line, newProduct: line.kind === 'product' ? newProduct : null};
  });
}

/** The size that the user accepted for this supplier, product and unit, unless the page now prints another. */
function getRememberedPack(line: MatchedLine, alias: Alias | undefined): PackSize | null {
  if (!alias?.isOwnSupplier || alias.product.id !== line.productId || alias.billedUnit !== line.unit)
    return null;
  const pack = getPackSize(alias);
  const isPrintedSizeKnown = [null, alias.printedPack, pack].some(size =>
    arePackSizesEqual(size, line.proposedPack),
  );
  return isPrintedSizeKnown ? pack : null;
}

/** When one description is billed both by the case and by the unit, its printed size is that of the case. */
function getNewProductPack(line: MatchedLine, lines: MatchedLine[]): PackSize | null {
  const aliasKey = getAliasKey(line.rawDescription);
  const isSplitCase =
    line.unit === 'unit' &&
    lines.some(other => other.unit === 'case' && getAliasKey(other.rawDescription) === aliasKey);
  return isSplitCase ? null : line.proposedPack;
}

/**
 * Resolves the supplier, products and pack sizes that the user has not set. It writes nothing, and both a fetch
 * and a confirmation call it, so a confirmation stores what a fetch shows.
 */
export async function matchInvoice(
  db: Database,
  invoice: StoredInvoice,
  options: MatchOptions = {},
): Promise<MatchedInvoice> {
  const {businessId} = invoice;
  const supplier = await matchSupplier(db, invoice);
  const supplierId = supplier?.id ?? null;
  const productIds = invoice.lines.flatMap(line => line.productId ?? []);
  const products = await selectResolvedProducts(db, businessId, productIds);
  const pendingLines = invoice.lines.filter(line => line.isProductPending || line.isPackPending);
  const descriptions = pendingLines.map(line => line.rawDescription);
  const aliases = await selectAliasesByKey(db, businessId, supplierId, descriptions);
  const getAlias = (line: MatchedLine): Alias | undefined => aliases.get(getAliasKey(line.rawDescription));

  const aliasedLines = invoice.lines
    .map(line => ({...line, product: null, proposedPack: proposePackSize(line, line.extractedPack)}))
    .map(line =>
      assignProduct(
        line,
        line.isProductPending ? getAlias(line)?.product : products.get(line.productId ?? ''),
      ),
    );
  const proposedLines = separateNewProductsByPackSize(addProposals(aliasedLines, options));
  const newNames = proposedLines.flatMap(line => line.newProduct?.name ?? []);
  const namedProducts = await selectProductsByName(db, businessId, newNames);
  const lines = proposedLines
    .map(line =>
      line.newProduct ? assignProduct(line, findReusableProduct(namedProducts, line.newProduct)) : line,
    )
    .map(line => {
      if (!line.isPackPending) return line;
      const pack = line.newProduct
        ? getNewProductPack(line, proposedLines)
        : getRememberedPack(line, getAlias(line));
      return {...line, packQuantity: pack?.quantity ?? null, packUnit: pack?.unit ?? null};
    });
  return {...invoice, supplierId, supplier, newSupplier: supplier ? null : invoice.newSupplier, lines};
}

/** Inserts the invoice's newSupplier and each distinct newProduct, and returns the invoice with their ids. */
export async function createProposedRecords(db: Database, invoice: MatchedInvoice): Promise<MatchedInvoice> {
  const newSupplier = invoice.newSupplier && {...invoice.newSupplier, id: randomUUID()};
  if (newSupplier) await insertSupplier(db, invoice.businessId, newSupplier);
  const supplier = newSupplier ?? invoice.supplier;

  const newProducts: NamedProduct[] = [];
  for (const {newProduct} of invoice.lines) {
    if (!newProduct || findReusableProduct(newProducts, newProduct)) continue;
    newProducts.push({...newProduct, id: randomUUID(), normalizedName: normalizeText(newProduct.name)});
  }
  await insertProducts(db, invoice.businessId, newProducts);
  const lines = invoice.lines.map(line =>
    line.newProduct ? assignProduct(line, findReusableProduct(newProducts, line.newProduct)) : line,
  );
  return {...invoice, supplierId: supplier?.id ?? null, supplier, newSupplier: null, lines};
}
