import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {useToast} from '../../components/overlay/ToastContext';
import {useDevice} from '../../device/DeviceContext';
import {logError} from '../../utils/logError';

interface CopyShareButtonsProps {
  text: string;
  disabled?: boolean;
  /** Called once `text` has been copied or shared. */
  onExport?(): void;
}

/** A sheet that contains these buttons must stay open, because iOS presents the share sheet from it. */
export function CopyShareButtons({text, disabled, onExport}: CopyShareButtonsProps): ReactElement {
  const {clipboard, shareSheet} = useDevice();
  const showToast = useToast();

  async function copyText(): Promise<void> {
    await clipboard.copyText(text);
    showToast({message: 'Message copied'});
    onExport?.();
  }

  async function shareText(): Promise<void> {
    try {
      if (await shareSheet.shareText(text)) onExport?.();
    } catch (error) {
      logError('Sharing a supplier message failed', error);
      showToast({tone: 'danger', message: 'Sharing didn’t work. Copy the message instead.'});
    }
  }

  const buttonProps = {variant: 'secondary', className: 'flex-1', disabled} as const;
  return (
    <View className="flex-row gap-3">
      <Button icon="copy-outline" label="Copy text" onPress={copyText} {...buttonProps} />
      <Button icon="share-outline" label="Share" onPress={shareText} {...buttonProps} />
    </View>
  );
}
