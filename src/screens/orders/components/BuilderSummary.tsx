import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {estimateOrder} from '../../../domain';
import type {OrderDraftLine} from '../../../features/orderDrafts/orderDraft';
import type {OrderSender} from '../useSendOrder';
import {EstimateRow} from './EstimateRow';

export function BuilderSummary({
  lines,
  sender,
}: {
  lines: OrderDraftLine[];
  sender: OrderSender;
}): ReactElement {
  return (
    <View className="-mt-1 flex-row items-center gap-3">
      <IconButton
        icon="eye-outline"
        label="Preview message"
        className="rounded-control bg-primary-tint"
        disabled={lines.length === 0 || sender.sendingChannel !== null}
        onPress={sender.openPreview}
      />
      <View className="flex-1">
        <EstimateRow lineCount={lines.length} {...estimateOrder(lines)} />
      </View>
    </View>
  );
}
