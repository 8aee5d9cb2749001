import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {AppHeader} from '../components/AppHeader';
import {SyncBanner} from './SyncBanner';

interface ScreenHeaderProps {
  title: string;
  caption?: string;
  hasSyncBanner?: boolean;
  /** HeaderAction elements. */
  children?: ReactNode;
}

/** The header of every screen: a menu button on a tab, a back button elsewhere, and the offline banner. */
export function ScreenHeader({hasSyncBanner = true, ...headerProps}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <>
      <AppHeader
        {...headerProps}
        onMenuPress={isTab ? () => navigation.dispatch(DrawerActions.openDrawer()) : undefined}
        onBackPress={isTab ? undefined : () => navigation.goBack()}
      />
      {hasSyncBanner && <SyncBanner />}
    </>
  );
}
