import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeader} from '../../components/SectionHeader';
import {useBusiness} from '../../features/auth/useBusiness';
import {InvoiceRow} from '../../features/invoices/InvoiceRow';
import {ScanButton} from '../../features/invoices/ScanButton';
import {UnfinishedScanBanner} from '../../features/invoices/UnfinishedScanBanner';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {RefreshErrorBanner} from '../../services/RefreshErrorBanner';
import {FirstScanPrompt} from './components/FirstScanPrompt';
import {HomeSkeleton} from './components/HomeSkeleton';
import {HomeStats} from './components/HomeStats';
import {ReviewBanner} from './components/ReviewBanner';
import {Shortcuts} from './components/Shortcuts';
import {UnreadAlerts} from './components/UnreadAlerts';
import {useHome} from './useHome';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const {query, invoices, unconfirmedInvoices, isEmpty, unreadAlerts, unreadAlertCount} = useHome();
  const home = query.data;

  function renderSummary(): ReactElement {
    if (home === undefined) return query.isLoading ? <HomeSkeleton /> : <QueryErrorState query={query} />;
    if (isEmpty) return <FirstScanPrompt />;
    return (
      <>
        <RefreshErrorBanner query={query} />
        <HomeStats home={home} />
        <ReviewBanner invoices={unconfirmedInvoices} />
        <Shortcuts />
        <UnreadAlerts alerts={unreadAlerts} unreadCount={unreadAlertCount} />
      </>
    );
  }

  return (
    <Screen
      hasTabBar
      header={<ScreenHeader title="Home" caption={business.name} />}
      floatingAction={!isEmpty && <ScanButton />}>
      <ScrollContent onRefresh={query.refresh}>
        <UnfinishedScanBanner />
        {renderSummary()}
        {invoices.length > 0 && (
          <>
            <SectionHeader
              title="Latest invoices"
              action={{
                label: 'See all',
                'aria-label': 'See all invoices',
                onPress: () => navigation.navigate('Tabs', {screen: 'Invoices', params: {}}),
              }}
            />
            <View className="gap-2.5">
              {invoices.map(invoice => (
                <InvoiceRow key={invoice.id} invoice={invoice} />
              ))}
            </View>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
