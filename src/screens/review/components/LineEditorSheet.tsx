import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {getDraftLineErrors, hasLineErrors} from '../../../features/invoiceDrafts/draftErrors';
import {isLineBlank} from '../../../features/invoiceDrafts/lineEdits';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import type {LineEditor} from '../useLineEditor';
import {LineFields} from './LineFields';

const PAGE_GAP = 6;

interface LineEditorSheetProps {
  editor: LineEditor;
  priceIncreasePct: string | null;
  /** The bottom edge of the page image, which the sheet leaves visible. Undefined when there is none. */
  pageBottom: number | undefined;
}

export function LineEditorSheet({
  editor,
  priceIncreasePct,
  pageBottom,
}: LineEditorSheetProps): ReactElement | null {
  const {line, isOpen, hasNextLine} = editor;
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isLargeText} = useLayoutSize();
  // Errors show for a line that was opened with them, and not while a correct line is being typed.
  const [validation, setValidation] = useState<{lineId?: string; isVisible: boolean}>({isVisible: false});
  const openLineId = isOpen ? line?.id : undefined;
  if (validation.lineId !== openLineId) {
    setValidation({
      lineId: openLineId,
      isVisible: line !== undefined && !isLineBlank(line) && hasLineErrors(line),
    });
  }
  if (line === undefined) return null;

  function goToNextLine(): void {
    if (line && hasLineErrors(line)) setValidation({lineId: line.id, isVisible: true});
    else editor.goToNextLine();
  }

  // After the last extracted line, the likely next step is Confirm; in manual entry it is another line.
  const isLast = !hasNextLine && line.location !== null;
  return (
    <BottomSheet
      visible={isOpen}
      title={`Line ${editor.lineNumber} of ${editor.lineCount}`}
      isBackdropDimmed={pageBottom === undefined}
      topOffset={isKeyboardVisible || pageBottom === undefined ? undefined : pageBottom + PAGE_GAP}
      onClose={editor.close}
      onClosed={editor.removeBlankLine}
      headerAction={
        <IconButton icon="trash-outline" label="Delete line" tone="danger" onPress={editor.deleteOpenLine} />
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant={isLast ? 'primary' : 'secondary'}
            label="Done"
            className="flex-1"
            onPress={editor.finishLine}
          />
          {!isLast && (
            <Button
              label={isLargeText ? 'Next' : 'Next line'}
              aria-label="Next line"
              trailingIcon={hasNextLine ? 'arrow-forward' : 'add'}
              className="flex-1"
              onPress={goToNextLine}
            />
          )}
        </View>
      }>
      <LineFields
        key={line.id}
        line={line}
        errors={validation.isVisible ? getDraftLineErrors(line) : {}}
        priceIncreasePct={priceIncreasePct}
        onEdit={edit => editor.editLineById(line.id, edit)}
      />
    </BottomSheet>
  );
}
