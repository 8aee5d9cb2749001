import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {MAX_NAME_LENGTH} from '../domain';
import {BaseInput} from './form/BaseInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const INPUT_STYLE = {fontWeight: '500', fontSize: 15} as const;

interface SearchBarProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  /** Defaults to placeholder. */
  label?: string;
  autoFocus?: boolean;
}

export function SearchBar({label, ...inputProps}: SearchBarProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-surface pl-3.5 ${isFocused ? 'border-accent' : 'border-border-strong'}`}>
      <Icon name="search-outline" size={18} tone="muted" />
      <BaseInput
        role="searchbox"
        aria-label={label ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2"
        style={INPUT_STYLE}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          tone="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
