import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {Channel, Supplier} from '../../services/generatedApi';
import {listUsableChannels} from './channels';
import {MissingContactNote} from './MissingContactNote';

/** In points, at the default text size. Below it, the main button's full label would start a second row. */
const FULL_LABEL_MIN_WIDTH = 375;

const CHANNEL_BUTTONS = {
  whatsapp: {icon: 'logo-whatsapp', variant: 'success', label: 'Send via WhatsApp', shortLabel: 'WhatsApp'},
  email: {icon: 'mail-outline', variant: 'primary', label: 'Send via email', shortLabel: 'Email'},
} as const;

interface SendButtonsProps {
  /** Both buttons are disabled while it is undefined. */
  supplier: Supplier | undefined;
  sendingChannel: Channel | null;
  disabled?: boolean;
  /** For a caller that shows MissingContactNote elsewhere. */
  isContactNoteHidden?: boolean;
  onSend(channel: Channel): void;
  /** Called before the supplier's form opens, so that a sheet can close. */
  onNavigate?(): void;
}

/** The supplier's preferred channel is the main button, unless only the other one has an address. */
export function SendButtons({
  supplier,
  sendingChannel,
  disabled = false,
  isContactNoteHidden = false,
  onSend,
  onNavigate,
}: SendButtonsProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isWide = width >= FULL_LABEL_MIN_WIDTH * fontScale;
  const {isLargeText} = useLayoutSize();
  const usableChannels = supplier ? listUsableChannels(supplier) : [];
  const mainChannel = usableChannels[0] ?? supplier?.preferredChannel ?? 'whatsapp';

  function renderButton(channel: Channel): ReactElement {
    const {icon, variant, label, shortLabel} = CHANNEL_BUTTONS[channel];
    const isMain = channel === mainChannel;
    const isOtherSending = sendingChannel !== null && sendingChannel !== channel;
    return (
      <Button
        icon={isLargeText ? undefined : icon}
        variant={isMain ? variant : 'secondary'}
        label={isMain && isWide ? label : shortLabel}
        aria-label={label}
        className={isMain ? 'grow-[3]' : 'grow'}
        disabled={disabled || isOtherSending || !usableChannels.includes(channel)}
        isLoading={sendingChannel === channel}
        onPress={() => onSend(channel)}
      />
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {renderButton(mainChannel === 'email' ? 'whatsapp' : 'email')}
        {renderButton(mainChannel)}
      </View>
      {supplier && !isContactNoteHidden && <MissingContactNote supplier={supplier} onNavigate={onNavigate} />}
    </>
  );
}
