import type {ReactElement} from 'react';
import {View} from 'react-native';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-xl border-b-4 border-r-4',
];

/** The four corners that frame the page, in a colour that shows on paper. Touches pass through to the camera's tap to focus. */
export function Viewfinder(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="m-3 flex-1">
      {CORNER_CLASS_NAMES.map(className => (
        <View key={className} className={`absolute h-10 w-10 border-accent ${className}`} />
      ))}
    </View>
  );
}
