import {createGuideLine, type GuideIndex} from '../../features/orderDrafts/draftLines';
import type {OrderDraftLine} from '../../features/orderDrafts/orderDraft';

export const COLLAPSED_PRODUCT_COUNT = 5;

export type BuilderSection = 'added' | 'regular' | 'occasional';

export interface ProductEntry {
  type: 'product';
  key: string;
  /** The draft's line, or the line that the add button would create. */
  line: OrderDraftLine;
  isOrdered: boolean;
  /** In the unit of `line`. */
  medianQuantity: string | null;
  isFirst: boolean;
  isLast: boolean;
}

export type BuilderEntry = ProductEntry | {type: 'header'; key: BuilderSection};

interface EntryOptions {
  pinnedKeys: readonly string[];
  /** When false, occasional products beyond COLLAPSED_PRODUCT_COUNT are listed only while ordered. */
  isExpanded: boolean;
}

/**
 * The builder's rows. A guide product keeps its position when its quantity changes. Lines outside the
 * guide, and those in `pinnedKeys`, come first, the newest at the top.
 */
export function listBuilderEntries(
  lines: OrderDraftLine[],
  guide: GuideIndex | undefined,
  {pinnedKeys, isExpanded}: EntryOptions,
): BuilderEntry[] {
  const linesByKey = new Map(lines.map(line => [line.key, line]));
  const addedLines = lines.filter(({key}) => pinnedKeys.includes(key) || !guide?.has(key)).reverse();
  const addedKeys = new Set(addedLines.map(line => line.key));
  const guideItems = [...(guide?.values() ?? [])].filter(item => !addedKeys.has(item.productId));

  function listGuideLines(isRegular: boolean): OrderDraftLine[] {
    return guideItems
      .filter(item => item.isRegular === isRegular)
      .map(item => linesByKey.get(item.productId) ?? createGuideLine(item));
  }

  function createSection(section: BuilderSection, sectionLines: OrderDraftLine[]): BuilderEntry[] {
    const entries = sectionLines.map((line, index): ProductEntry => {
      const item = guide?.get(line.productId);
      return {
        type: 'product',
        key: line.key,
        line,
        isOrdered: linesByKey.has(line.key),
        medianQuantity: item?.unit === line.unit ? item.medianQuantity : null,
        isFirst: index === 0,
        isLast: index === sectionLines.length - 1,
      };
    });
    return entries.length === 0 ? [] : [{type: 'header', key: section}, ...entries];
  }

  const occasionalLines = listGuideLines(false).filter(
    ({key}, index) => isExpanded || index < COLLAPSED_PRODUCT_COUNT || linesByKey.has(key),
  );
  return [
    ...createSection('added', addedLines),
    ...createSection('regular', listGuideLines(true)),
    ...createSection('occasional', occasionalLines),
  ];
}
