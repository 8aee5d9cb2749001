import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {MAX_COMPACT_FONT_SCALE} from '../../../theme/typography';

const SHORTCUTS = [
  {label: 'New order', icon: 'cart-outline', routeName: 'OrderBuilder'},
  {label: 'Suppliers', icon: 'storefront-outline', routeName: 'Suppliers'},
  {label: 'Products', icon: 'cube-outline', routeName: 'Products'},
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2.5">
      {SHORTCUTS.map(({label, icon, routeName}) => (
        <Card
          key={routeName}
          shape="row"
          isPadded={false}
          onPress={() => navigation.navigate(routeName)}
          className="flex-1 items-center gap-1 px-1 py-2.5">
          <Icon name={icon} size={22} tone="primary" />
          <Text
            variant="detail"
            weight="700"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="text-center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
