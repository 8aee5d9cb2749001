import {useEffect, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {Button} from '../../../components/Button';
import {estimateOrder} from '../../../domain';
import type {OrderDraftLine} from '../../../features/orderDrafts/orderDraft';
import type {OrderDraftEditor} from '../../../features/orderDrafts/useOrderDraft';
import {SendButtons} from '../../../features/supplierMessages/SendButtons';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import type {OrderSender} from '../useSendOrder';
import {BuilderSummary} from './BuilderSummary';
import {ConflictPrompt, isConflict} from './ConflictPrompt';
import {EstimateRow} from './EstimateRow';
import {SaveErrorBanner} from './SaveErrorBanner';
import {SendErrorBanner} from './SendErrorBanner';

interface BuilderFooterProps {
  lines: OrderDraftLine[];
  editor: OrderDraftEditor;
  sender: OrderSender;
  /** Omits the summary and the contact note, which at a large text size would cover the list. */
  isCompact: boolean;
}

export function BuilderFooter({lines, editor, sender, isCompact}: BuilderFooterProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();

  // Android's back button hides the keyboard without a blur, and a stepper reports a typed 0 only on blur.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  // The decimal pad of iOS has no key that closes it.
  if (isKeyboardVisible) {
    return (
      <View className="-my-2 flex-row items-center gap-4">
        <View className="flex-1">
          <EstimateRow lineCount={lines.length} {...estimateOrder(lines)} />
        </View>
        <Button variant="text" size="small" label="Done" onPress={Keyboard.dismiss} />
      </View>
    );
  }
  if (editor.error && isConflict(editor.error)) return <ConflictPrompt editor={editor} />;
  return (
    <>
      {editor.error && <SaveErrorBanner draft={editor.draft} error={editor.error} />}
      {sender.error && <SendErrorBanner error={sender.error} supplierId={editor.draft.supplierId} />}
      {!isCompact && <BuilderSummary lines={lines} sender={sender} />}
      <SendButtons
        supplier={sender.supplier}
        sendingChannel={sender.sendingChannel}
        disabled={lines.length === 0}
        isContactNoteHidden={isCompact}
        onSend={sender.sendOrder}
      />
    </>
  );
}
