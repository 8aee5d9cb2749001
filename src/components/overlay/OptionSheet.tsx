import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {IllustrationName} from '../../assets/illustrations';
import {matchesSearch} from '../../utils/text';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {SearchBar} from '../SearchBar';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {OptionRow} from './OptionRow';

const LIST_CONTENT_STYLE = {paddingHorizontal: 8, paddingBottom: 16};
const DEFAULT_EMPTY_STATE = {illustration: 'products', title: 'Nothing to choose from'} as const;
const NO_MATCHES_STATE = {illustration: 'noResults', title: 'No matches'} as const;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface OptionSheetProps<Value> extends Pick<
  BottomSheetProps,
  'visible' | 'title' | 'subtitle' | 'onClose' | 'footer'
> {
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect(value: Value): void;
  /** Adds a search bar, and virtualises the options. */
  searchPlaceholder?: string;
  /** Shown with a search bar while there are no options at all. */
  emptyState?: {illustration: IllustrationName; title: string};
  /** Offers to add the search text when no option has that label. */
  onCreate?(name: string): void;
}

/** Closes itself after a choice. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onSelect,
  searchPlaceholder,
  emptyState,
  onCreate,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption(option: Option<Value>): ReactElement {
    return (
      <OptionRow
        label={option.label}
        description={option.description}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  function createOption(name: string): void {
    sheetProps.onClose();
    onCreate?.(name);
  }

  if (searchPlaceholder === undefined) {
    return (
      <BottomSheet {...sheetProps}>
        <View className="-mx-2">
          {options.map(option => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps} height="full">
      <SearchableOptions
        options={options}
        placeholder={searchPlaceholder}
        emptyState={emptyState}
        renderOption={renderOption}
        onCreate={onCreate && createOption}
      />
    </BottomSheet>
  );
}

interface SearchableOptionsProps<Value> extends Pick<
  OptionSheetProps<Value>,
  'options' | 'emptyState' | 'onCreate'
> {
  placeholder: string;
  renderOption(option: Option<Value>): ReactElement;
}

function SearchableOptions<Value>({
  options,
  placeholder,
  emptyState = DEFAULT_EMPTY_STATE,
  renderOption,
  onCreate,
}: SearchableOptionsProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const name = query.trim();
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, query),
  );
  const isNewName = name !== '' && !options.some(option => option.label.toLowerCase() === name.toLowerCase());
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <SearchBar value={query} onChangeText={setQuery} placeholder={placeholder} />
        {onCreate && isNewName && (
          <Button variant="secondary" icon="add" label={`Add “${name}”`} onPress={() => onCreate(name)} />
        )}
      </View>
      <FlashList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState
            isCompact
            {...(options.length === 0 ? emptyState : NO_MATCHES_STATE)}
            message={onCreate && name === '' ? 'Type a name to add one.' : undefined}
          />
        }
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}
