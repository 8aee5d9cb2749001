import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {BusinessEffects} from './BusinessEffects';
import {DrawerContent} from './DrawerContent';
import type {DrawerParamList} from './routes';
import {StackNavigator} from './StackNavigator';

const MAX_DRAWER_WIDTH = 304;
const MIN_SCRIM_WIDTH = 56;

const Drawer = createDrawerNavigator<DrawerParamList>();

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

function useNavigationTheme(): Theme {
  const {colors, colorScheme} = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors['danger-fill'],
      },
    }),
    [colors, colorScheme],
  );
}

/** The screens of the active business: a drawer around a stack around the tabs. */
export function BusinessNavigator(): ReactElement {
  const {colors} = useTheme();
  const width = Math.min(MAX_DRAWER_WIDTH, useWindowDimensions().width - MIN_SCRIM_WIDTH);
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
      <Drawer.Navigator
        drawerContent={renderDrawerContent}
        screenOptions={({route}) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: {width, borderTopRightRadius: 0, borderBottomRightRadius: 0},
          overlayColor: colors.scrim,
          // Above the tabs, a swipe from the edge means "back".
          swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
        })}>
        <Drawer.Screen name="Stack" component={StackNavigator} />
      </Drawer.Navigator>
      <BusinessEffects />
    </NavigationContainer>
  );
}
