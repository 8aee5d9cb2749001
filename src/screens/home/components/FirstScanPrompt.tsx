import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Text} from '../../../components/Text';
import {useScanAction} from '../../../features/invoices/useScanAction';

const STEPS = ['Photograph the invoice', 'Check the lines and confirm', 'Get an alert when a price rises'];

export function FirstScanPrompt(): ReactElement {
  const navigation = useNavigation();
  const scanAction = useScanAction();
  return (
    <EmptyState
      illustration="scan"
      title="Scan your first invoice"
      message="We read every line, so you know the moment a supplier charges more."
      action={scanAction}
      secondaryAction={{
        label: 'Choose a photo or PDF',
        icon: 'document-attach-outline',
        onPress: () => navigation.navigate('Scan', {source: 'files'}),
      }}>
      <Card className="gap-3">
        {STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-tint">
              <Text variant="detail" weight="800" tone="primary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text weight="600" className="flex-1">
              {step}
            </Text>
          </View>
        ))}
      </Card>
    </EmptyState>
  );
}
