import type {ReactElement} from 'react';
import {Pressable, Switch, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {Text} from '../Text';

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** The whole row is the control; the Switch only shows the state. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-3 py-3 active:opacity-70">
      {icon && <IconTile icon={icon} />}
      <View className="flex-1 gap-0.5">
        <Text variant="title">{label}</Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          disabled={disabled}
          trackColor={{false: colors['border-strong'], true: colors.accent}}
          thumbColor={colors['on-fill']}
          ios_backgroundColor={colors['border-strong']}
        />
      </View>
    </Pressable>
  );
}
