import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {DividedCard} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {PriceChangeRow} from '../../../features/alerts/PriceChangeRow';
import {useOpenAlert} from '../../../features/alerts/useOpenAlert';
import type {PriceAlert} from '../../../services/generatedApi';

interface UnreadAlertsProps {
  alerts: PriceAlert[];
  unreadCount: number;
}

export function UnreadAlerts({alerts, unreadCount}: UnreadAlertsProps): ReactElement | null {
  const navigation = useNavigation();
  const openAlert = useOpenAlert();
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Price alerts"
        action={{
          label: unreadCount > alerts.length ? `See all ${unreadCount}` : 'See all',
          'aria-label': 'See all alerts',
          onPress: () => navigation.navigate('Tabs', {screen: 'Alerts'}),
        }}
      />
      <DividedCard>
        {alerts.map(alert => (
          <PriceChangeRow key={alert.id} change={alert} onPress={() => openAlert(alert)} />
        ))}
      </DividedCard>
    </>
  );
}
