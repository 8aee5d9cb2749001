import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {CountBadge} from '../components/Badge';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {useTheme} from '../theme/ThemeContext';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';
import type {TabParamList} from './routes';
import {useBadgeCounts} from './useBadgeCounts';

const TAB_ICONS: Record<keyof TabParamList, {active: IconName; inactive: IconName}> = {
  Home: {active: 'home', inactive: 'home-outline'},
  Invoices: {active: 'receipt', inactive: 'receipt-outline'},
  Alerts: {active: 'notifications', inactive: 'notifications-outline'},
  Reports: {active: 'bar-chart', inactive: 'bar-chart-outline'},
};

interface TabButtonProps {
  name: keyof TabParamList;
  isActive: boolean;
  unreadCount: number;
  onPress(): void;
}

function TabButton({name, isActive, unreadCount, onPress}: TabButtonProps): ReactElement {
  const tone = isActive ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2 active:opacity-60">
      <View className="h-8 w-14 items-center justify-center">
        {isActive && <View className="absolute inset-0 rounded-row bg-primary-tint" />}
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} size={22} tone={tone} />
        <CountBadge count={unreadCount} className="absolute -top-0.5 left-[31px]" />
      </View>
      <Text
        variant="caption"
        weight="700"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {shadows} = useTheme();
  const {unreadAlertCount} = useBadgeCounts();
  const style = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    boxShadow: shadows.footer,
  };
  return (
    <View role="tablist" className="flex-row bg-surface" style={style}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isActive={index === state.index}
          unreadCount={route.name === 'Alerts' ? unreadAlertCount : 0}
          onPress={() => {
            const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            if (index !== state.index && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}
