import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {DataList} from '../../../components/DataList';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {useToast} from '../../../components/overlay/ToastContext';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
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
import {listBuilderEntries, type BuilderEntry, type BuilderSection} from '../builderEntries';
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

function AddProductButton({onPress}: {onPress(): void}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Add a product"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-border-strong bg-surface px-3.5 active:opacity-70">
      <Icon name="search-outline" size={18} tone="muted" />
      <Text tone="muted" className="flex-1">
        Add a product
      </Text>
    </Pressable>
  );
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
  const entries = useMemo(() => listBuilderEntries(lines, guide, pinnedKeys), [lines, guide, pinnedKeys]);
  const orderedKeys = new Set(lines.map(line => line.key));
  const unorderedRegularItems = [...(guide?.values() ?? [])].filter(
    item => item.isRegular && !orderedKeys.has(item.productId),
  );

  function changeLine(line: OrderDraftLine): void {
    if (lines.length >= MAX_LINE_COUNT && !orderedKeys.has(line.key)) {
      return showToast({tone: 'danger', message: `An order can have up to ${MAX_LINE_COUNT} products.`});
    }
    editDraft(draft => setLine(draft, line));
  }

  function addProduct(product: LineProduct): void {
    setPinnedKeys(keys => [...keys, product.id]);
    if (!orderedKeys.has(product.id)) changeLine(createProductLine(product, guide));
  }

  const fillAction = {
    label: 'Fill as usual',
    onPress: () => editDraft(draft => addLines(draft, unorderedRegularItems.map(createGuideLine))),
  };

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
    const canFill = item.key === 'regular' && unorderedRegularItems.length > 0;
    return (
      <View className={index === 0 ? 'pb-3 pt-0.5' : 'py-3'}>
        <SectionHeader title={SECTION_TITLES[item.key]} action={canFill ? fillAction : undefined} />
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
