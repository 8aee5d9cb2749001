import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {TONE_COLORS, type Tone} from '../theme/tones';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

// The row slides over the screen's padding, and its shadow is not clipped.
const CONTAINER_STYLE = {overflow: 'visible'} as const;

interface SwipeActionsRowProps {
  /** The id of the row's record. The row closes when a list recycles it for another record. */
  itemId: string;
  actions: readonly {label: string; icon: IconName; tone?: Tone; onPress(): void}[];
  children: ReactNode;
}

/** A shortcut only: the actions are hidden from screen readers, so each needs a visible equivalent elsewhere. */
export function SwipeActionsRow({itemId, actions, children}: SwipeActionsRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden className="flex-row gap-2 pl-2">
        {actions.map(({label, icon, tone = 'primary', onPress}) => (
          <Pressable
            key={label}
            role="button"
            tabIndex={-1}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            className={`min-w-[72px] items-center justify-center gap-1 rounded-row px-2 active:opacity-70 ${TONE_COLORS[tone].tintClassName}`}>
            <Icon name={icon} tone={TONE_COLORS[tone].content} />
            <Text
              variant="caption"
              weight="700"
              tone={TONE_COLORS[tone].content}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      containerStyle={CONTAINER_STYLE}>
      <View className="rounded-row bg-background">{children}</View>
    </Swipeable>
  );
}
