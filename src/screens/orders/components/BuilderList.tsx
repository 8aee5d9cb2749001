import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {DataList} from '../../../components/DataList';
import {EmptyState} from '../../../components/EmptyState';
import {useToast} from '../../../components/overlay/ToastContext';
import {SectionHeader} from '../../../components/SectionHeader';
import {MAX_LINE_COUNT} from '../../../domain';
import {ProductPickerSheet} from '../../../features/catalog/ProductPickerSheet';
import {
  addLines,
  createGuideLine,
  createProductLine,
  setLine,
  type GuideIndex,
} from '../../../features/orderDrafts/draftLines';
import type {OrderDraftLine} from '../../../features/orderDrafts/orderDraft';
import type {OrderDraftEditor} from '../../../features/orderDrafts/useOrderDraft';
import {getErrorMessage} from '../../../services/errorMessages';
import type {LineProduct} from '../../../services/generatedApi';
import type {QueryState} from '../../../services/useCachedQuery';
import {
  COLLAPSED_PRODUCT_COUNT,
  listBuilderEntries,
  type BuilderEntry,
  type BuilderSection,
} from '../builderEntries';
import {AddProductButton} from './AddProductButton';
import {BuilderRow} from './BuilderRow';
import {UnitSheet} from './UnitSheet';

const SECTION_TITLES: Record<BuilderSection, string> = {
  added: 'Added to this order',
  regular: 'You usually order',
  occasional: 'Bought before',
};

interface BuilderListProps {
  /** The draft's lines, with current prices. */
  lines: OrderDraftLine[];
  guideQuery: QueryState & {guide: GuideIndex | undefined};
  pinnedProductId: string | undefined;
  editDraft: OrderDraftEditor['editDraft'];
  header: ReactNode;
  footer: ReactNode;
}

export function BuilderList({
  lines,
  guideQuery,
  pinnedProductId,
  editDraft,
  header,
  footer,
}: BuilderListProps): ReactElement {
  const {guide, error, isLoading, refresh} = guideQuery;
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unitSheet, setUnitSheet] = useState<{line: OrderDraftLine; isOpen: boolean}>();
  const [pinnedKeys, setPinnedKeys] = useState(pinnedProductId ? [pinnedProductId] : []);
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(
    () => listBuilderEntries(lines, guide, {pinnedKeys, isExpanded}),
    [lines, guide, pinnedKeys, isExpanded],
  );
  const orderedKeys = new Set(lines.map(line => line.key));
  const guideItems = [...(guide?.values() ?? [])];
  const unorderedRegularItems = guideItems.filter(item => item.isRegular && !orderedKeys.has(item.productId));
  const occasionalItemCount = guideItems.filter(item => !item.isRegular).length;

  function changeLine(line: OrderDraftLine): void {
    if (lines.length >= MAX_LINE_COUNT && !orderedKeys.has(line.key)) {
      return showToast({tone: 'danger', message: `An order can have up to ${MAX_LINE_COUNT} products.`});
    }
    if (line.quantity === '0') setPinnedKeys(keys => keys.filter(key => key !== line.key));
    editDraft(draft => setLine(draft, line));
  }

  function addProduct(product: LineProduct): void {
    setPinnedKeys(keys => [...keys, product.id]);
    if (!orderedKeys.has(product.id)) changeLine(createProductLine(product, guide));
  }

  function getSectionAction(section: BuilderSection): {label: string; onPress(): void} | undefined {
    if (section === 'regular' && unorderedRegularItems.length > 0) {
      const usualLines = unorderedRegularItems.map(createGuideLine);
      return {label: 'Fill as usual', onPress: () => editDraft(draft => addLines(draft, usualLines))};
    }
    if (section === 'occasional' && occasionalItemCount > COLLAPSED_PRODUCT_COUNT) {
      return {label: isExpanded ? 'Show fewer' : 'Show all', onPress: () => setIsExpanded(!isExpanded)};
    }
    return undefined;
  }

  function renderEntry({item, index}: {item: BuilderEntry; index: number}): ReactElement {
    if (item.type === 'product') {
      return (
        <BuilderRow
          entry={item}
          onChange={changeLine}
          onUnitPress={line => setUnitSheet({line, isOpen: true})}
        />
      );
    }
    return (
      <View className={index === 0 ? 'pb-3 pt-0.5' : 'py-3'}>
        <SectionHeader title={SECTION_TITLES[item.key]} action={getSectionAction(item.key)} />
      </View>
    );
  }

  return (
    <>
      <DataList
        data={entries}
        hasSeparators={false}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={renderEntry}
        isLoading={isLoading}
        header={
          <>
            {header}
            <AddProductButton onPress={() => setIsPickerOpen(true)} />
            {error && guide === undefined && (
              <Banner
                tone="neutral"
                message="Your usual products couldn’t be loaded"
                detail={getErrorMessage(error)}
                action={{label: 'Retry', onPress: refresh}}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            illustration="products"
            title="What do you need?"
            message={
              error
                ? 'Add each product above.'
                : 'Add each product above. Once you’ve scanned an invoice from this supplier, what you buy is listed here.'
            }
          />
        }
        footer={footer}
      />
      <ProductPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={addProduct}
      />
      {unitSheet && (
        <UnitSheet
          visible={unitSheet.isOpen}
          line={unitSheet.line}
          guide={guide}
          onChange={changeLine}
          onClose={() => setUnitSheet({...unitSheet, isOpen: false})}
        />
      )}
    </>
  );
}
