import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

/** Looks like a search bar, and opens the product picker. */
export function AddProductButton({onPress}: {onPress(): void}): ReactElement {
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
