import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useCsvExport} from '../../../features/export/useCsvExport';
import type {Business} from '../../../services/generatedApi';

interface BusinessDeletionCardProps {
  business: Business;
  /** The confirmation field. */
  children: ReactNode;
}

export function BusinessDeletionCard({business, children}: BusinessDeletionCardProps): ReactElement {
  const {exportCsv, isExporting} = useCsvExport();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={business.name} />
        <Text role="heading" variant="section" selectable className="flex-1">
          {business.name}
        </Text>
      </View>
      <Text variant="detail" tone="muted">
        Save a copy first. The spreadsheet has every line of your confirmed invoices, but not the photos.
      </Text>
      <Button
        variant="text"
        className="-my-2 self-start"
        size="small"
        icon="download-outline"
        label="Export as CSV"
        aria-label={`Export as CSV, ${business.name}`}
        isLoading={isExporting}
        onPress={() => exportCsv('exportInvoiceLines', {}, business)}
      />
      <Divider className="mb-1" />
      {children}
    </Card>
  );
}
