import {useCallback, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useToast} from '../../components/overlay/ToastContext';
import {MAX_LINE_COUNT} from '../../domain';
import {createBlankLine} from '../../features/invoiceDrafts/createDraft';
import {isLineFlagged} from '../../features/invoiceDrafts/draftChecks';
import {deleteLine, editLine, insertLine, type LineEdit} from '../../features/invoiceDrafts/draftEdits';
import type {DraftLine} from '../../features/invoiceDrafts/invoiceDraft';
import {isLineBlank, markLineChecked} from '../../features/invoiceDrafts/lineEdits';
import type {LoadedReview} from './useReview';

export interface LineEditor {
  isOpen: boolean;
  /** Stays set after closing, so that the sheet has content while it slides away. */
  line: DraftLine | undefined;
  lineNumber: number;
  lineCount: number;
  hasNextLine: boolean;
  openLine(lineId: string): void;
  editLineById(lineId: string, edit: LineEdit): void;
  addLine(): void;
  /** Marks the line as checked, then opens the next one, or a new one after the last. */
  goToNextLine(): void;
  /** Marks the line as checked, and closes. */
  finishLine(): void;
  close(): void;
  deleteOpenLine(): void;
  /** Removes the line if it was left blank. Call it once the sheet has closed. */
  removeBlankLine(): void;
}

/** With `isFlaggedOnly`, "Next line" skips the lines that need no check. */
export function useLineEditor({draft: {lines}, editDraft}: LoadedReview, isFlaggedOnly: boolean): LineEditor {
  const showToast = useToast();
  const [selection, setSelection] = useState<{
    lineId: string;
    isOpen: boolean;
    deletedLine?: {line: DraftLine; index: number};
  }>();
  const index = selection?.deletedLine?.index ?? lines.findIndex(other => other.id === selection?.lineId);
  const line = selection?.deletedLine?.line ?? lines[index];
  const nextLine = lines.slice(index + 1).find(other => !isFlaggedOnly || isLineFlagged(other));

  const openLine = useCallback((lineId: string) => setSelection({lineId, isOpen: true}), []);
  const editLineById = useCallback(
    (lineId: string, edit: LineEdit) => editDraft(draft => editLine(draft, lineId, edit)),
    [editDraft],
  );

  function close(): void {
    setSelection(current => current && {...current, isOpen: false});
  }

  function addLine(): void {
    if (lines.length >= MAX_LINE_COUNT) {
      showToast({tone: 'danger', message: `An invoice can have up to ${MAX_LINE_COUNT} lines.`});
      return;
    }
    const blankLine = lines.find(isLineBlank) ?? createBlankLine(createUuid());
    if (!lines.includes(blankLine)) editDraft(draft => insertLine(draft, blankLine));
    openLine(blankLine.id);
  }

  function markChecked(): void {
    if (line?.lowConfidenceFields.length) editLineById(line.id, markLineChecked);
  }

  return {
    isOpen: selection?.isOpen ?? false,
    line,
    lineNumber: index + 1,
    lineCount: lines.length + (selection?.deletedLine ? 1 : 0),
    hasNextLine: nextLine !== undefined,
    openLine,
    editLineById,
    addLine,
    close,

    goToNextLine() {
      markChecked();
      if (nextLine) openLine(nextLine.id);
      else addLine();
    },

    finishLine() {
      markChecked();
      close();
    },

    deleteOpenLine() {
      if (line === undefined) return;
      setSelection({lineId: line.id, isOpen: false, deletedLine: {line, index}});
      editDraft(draft => deleteLine(draft, line.id));
      if (isLineBlank(line)) return;
      showToast({
        tone: 'neutral',
        message: `Line ${index + 1} deleted`,
        action: {
          label: 'Undo',
          onPress: () => editDraft(draft => insertLine(deleteLine(draft, line.id), line, index)),
        },
      });
    },

    removeBlankLine() {
      if (line && !selection?.isOpen && isLineBlank(line)) editDraft(draft => deleteLine(draft, line.id));
    },
  };
}
