import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';

export function ReadOnlyField({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible className="gap-1 py-3.5">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="title" selectable>
        {value}
      </Text>
    </View>
  );
}
