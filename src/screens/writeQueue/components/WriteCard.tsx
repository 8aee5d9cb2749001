import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {getQueuedTimestamp} from '../../../sync/overlays/overlay';
import type {Write} from '../../../sync/writeTypes';
import {joinDetails, preventLineBreaks} from '../../../utils/text';
import {describeRejection, describeWrite} from '../describeWrite';
import {useWriteActions} from '../useWriteActions';

interface WriteCardProps {
  write: Write;
  /** Set when the write belongs to another business than the active one. */
  businessName?: string;
  isSending: boolean;
  isBlocked: boolean;
}

function RejectionActions({write}: {write: Write}): ReactElement {
  const {editWrite, retryWrite, overwriteRecord, discardWrite} = useWriteActions(write);
  const [isOverwriting, setIsOverwriting] = useState(false);

  async function handleOverwrite(): Promise<void> {
    setIsOverwriting(true);
    await overwriteRecord();
    setIsOverwriting(false);
  }

  const isConflict = write.rejection?.error.code === 'version_conflict';
  const overwriteLabel = write.operation === 'sendOrderEmail' ? 'Send anyway' : 'Keep mine';
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        variant="dangerText"
        size="small"
        label={isConflict ? 'Keep theirs' : 'Discard'}
        className="mr-auto"
        onPress={discardWrite}
      />
      {editWrite && <Button variant="secondary" size="small" label="Edit" onPress={editWrite} />}
      {isConflict ? (
        <Button size="small" label={overwriteLabel} isLoading={isOverwriting} onPress={handleOverwrite} />
      ) : (
        <Button size="small" icon="refresh" label="Retry" onPress={retryWrite} />
      )}
    </View>
  );
}

export function WriteCard({write, businessName, isSending, isBlocked}: WriteCardProps): ReactElement {
  const {formatShortDate, formatTime} = useFormatters();
  const {discardWrite} = useWriteActions(write);
  const {title, icon, details} = describeWrite(write);
  const {rejection} = write;
  const timestamp = getQueuedTimestamp(write);
  const queuedTime = preventLineBreaks(`${formatShortDate(timestamp)}, ${formatTime(timestamp)}`);
  return (
    <Card shape="row" outline={rejection ? 'danger' : 'default'} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={rejection ? 'danger' : 'primary'} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{title}</Text>
          <Text variant="detail" tone="muted">
            {joinDetails([businessName, ...details, queuedTime])}
          </Text>
          {isBlocked && (
            <Text variant="detail" weight="600" tone="warning">
              On hold for a change above
            </Text>
          )}
        </View>
        {isSending && <Badge tone="primary" label="Sending" />}
        {!isSending && !rejection && (
          <IconButton icon="trash-outline" tone="muted" label={`Discard ${title}`} onPress={discardWrite} />
        )}
      </View>
      {rejection && <Banner tone="danger" {...describeRejection(rejection.error)} />}
      {rejection && <RejectionActions write={write} />}
    </Card>
  );
}
