import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {FieldMessage, type FieldProps} from '../../../components/form/FieldFrame';

interface FieldRowProps extends Pick<FieldProps, 'error' | 'warning' | 'hint'> {
  /** In points at the default text size. A field that would be narrower wraps to the next row. */
  minFieldWidth: number;
  children: ReactNode;
}

/** Fields of equal width, and one message below them all. */
export function FieldRow({minFieldWidth, children, ...messageProps}: FieldRowProps): ReactElement {
  const cellStyle = {flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * useWindowDimensions().fontScale};
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2.5">
        {Children.toArray(children)
          .filter(isValidElement)
          .map(child => (
            <View key={child.key} style={cellStyle}>
              {child}
            </View>
          ))}
      </View>
      <FieldMessage {...messageProps} />
    </View>
  );
}
