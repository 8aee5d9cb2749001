import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'aria-label'>;
}

export function SectionHeader({title, action}: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-2 -mt-1 min-h-11 flex-row items-center gap-2">
      <View className="h-4 w-1 rounded-full bg-accent" />
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action && <Button variant="text" size="small" className="max-w-[50%]" {...action} />}
    </View>
  );
}

/** The small uppercase heading of a group of list rows, with an optional total. */
export function GroupHeader({title, value}: {title: string; value?: string}): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <Text role="heading" variant="label" tone="muted" className="flex-1">
        {title}
      </Text>
      {value ? (
        <Text variant="caption" weight="700" tone="muted">
          {value}
        </Text>
      ) : null}
    </View>
  );
}
