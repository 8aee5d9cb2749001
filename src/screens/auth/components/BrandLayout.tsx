import type {PropsWithChildren, ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../../components/Card';
import {Logo} from '../../../components/Logo';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';

const MIN_HEIGHT_FOR_LOGO = 660;

/** The logo on a coloured panel, with a card that overlaps its lower edge. */
export function BrandLayout({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasRoomForLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO && !isKeyboardVisible;
  return (
    <Screen header={<View className="bg-header" style={{height: insets.top}} />}>
      <ScrollContent className="pb-4">
        <View
          className={`items-center gap-2 rounded-b-[40px] bg-header px-6 ${hasRoomForLogo ? 'pb-24 pt-14' : 'pb-16 pt-4'}`}>
          {hasRoomForLogo && <Logo />}
          <Text role="heading" variant="display" tone="on-fill" className="mt-2">
            Pricelark
          </Text>
          <Text tone="on-fill-muted" className="text-center">
            Know the moment a supplier charges&nbsp;more
          </Text>
        </View>
        <View className="-mt-12 w-full max-w-md self-center px-5">
          <Card isPadded={false} className="gap-4 p-5">
            {children}
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  );
}
