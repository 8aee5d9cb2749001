import {useCallback, useState} from 'react';
import {isLineFlagged} from '../../features/invoiceDrafts/draftChecks';
import type {DraftLine, HeaderField} from '../../features/invoiceDrafts/invoiceDraft';
import type {PageFocus} from './components/PageStrip';
import type {LoadedReview} from './useReview';

interface PageFocusState {
  pageFocus: PageFocus;
  setFocusedField(field: HeaderField | undefined): void;
  /** For the list's onViewableItemsChanged. */
  followViewableLines(change: {viewableItems: {key: string; index: number | null}[]}): void;
}

function focusLine(line: DraftLine): PageFocus {
  return {location: line.location ?? undefined, outline: isLineFlagged(line) ? 'warning' : 'selected'};
}

/** Shows the first flagged line. Without one, centring the second line shows its neighbours too. */
function focusLines(lines: DraftLine[]): PageFocus {
  const locatedLines = lines.filter(line => line.location !== null);
  const flaggedLine = locatedLines.find(isLineFlagged);
  return flaggedLine
    ? focusLine(flaggedLine)
    : {location: (locatedLines[1] ?? locatedLines[0])?.location ?? undefined, outline: 'none'};
}

/** The part of the page to show: the line being edited, else the header field in question, else the lines in view. */
export function usePageFocus(
  {draft: {header, lines}, invoice}: LoadedReview,
  editedLine: DraftLine | undefined,
): PageFocusState {
  const [focusedField, setFocusedField] = useState<HeaderField>();
  const [viewport, setViewport] = useState({lineIds: [] as string[], isAtTop: true});
  const followViewableLines = useCallback<PageFocusState['followViewableLines']>(
    ({viewableItems}) =>
      setViewport({lineIds: viewableItems.map(item => item.key), isAtTop: !viewableItems[0]?.index}),
    [],
  );

  function getPageFocus(): PageFocus {
    if (editedLine?.location) return focusLine(editedLine);
    const locations = invoice?.fieldLocations ?? {};
    const field = focusedField ?? header.lowConfidenceFields.find(name => locations[name]);
    if (field && viewport.isAtTop) {
      return {
        location: locations[field],
        outline: header.lowConfidenceFields.includes(field) ? 'warning' : 'selected',
      };
    }
    const viewableLines = lines.filter(line => line.location !== null && viewport.lineIds.includes(line.id));
    return focusLines(viewableLines.length > 0 ? viewableLines : lines);
  }

  return {pageFocus: getPageFocus(), setFocusedField, followViewableLines};
}
