import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../Button';
import {IconTile} from '../IconTile';
import {ScrollContent} from '../ScrollContent';
import {Text} from '../Text';
import {AppModal} from './AppModal';
import type {ConfirmOptions} from './ConfirmContext';

interface ConfirmDialogProps extends ConfirmOptions {
  visible: boolean;
  onResult(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  return (
    <AppModal
      visible={visible}
      label={title}
      onClose={() => onResult(false)}
      slideDistance={16}
      canHostDialog={false}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6 py-16">
        <View className="w-full max-w-sm shrink overflow-hidden rounded-3xl border border-border bg-surface">
          <ScrollContent className="gap-2 p-5">
            <IconTile
              icon={isDestructive ? 'warning-outline' : 'help'}
              tone={isDestructive ? 'danger' : 'primary'}
            />
            <Text role="heading" variant="heading" className="mt-1">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
              className="mt-3"
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onResult(false)} />
          </ScrollContent>
        </View>
      </View>
    </AppModal>
  );
}
