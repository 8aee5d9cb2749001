import {isLineFlagged} from '../../features/invoiceDrafts/draftChecks';
import type {DraftLine, HeaderField, InvoiceDraft} from '../../features/invoiceDrafts/invoiceDraft';
import type {Invoice} from '../../services/generatedApi';
import type {PageFocus} from './components/PageStrip';

function focusLine(line: DraftLine): PageFocus {
  return {location: line.location ?? undefined, outline: isLineFlagged(line) ? 'warning' : 'selected'};
}

/** The selected field or line; with no selection, the first thing to check, and otherwise the table of lines. */
export function getPageFocus(
  {header, lines}: InvoiceDraft,
  fieldLocations: Invoice['fieldLocations'],
  selection: {field: HeaderField | undefined; line: DraftLine | undefined},
): PageFocus {
  if (selection.line?.location) return focusLine(selection.line);
  const field = selection.field ?? header.lowConfidenceFields.find(name => fieldLocations[name]);
  if (field)
    return {
      location: fieldLocations[field],
      outline: header.lowConfidenceFields.includes(field) ? 'warning' : 'selected',
    };

  const locatedLines = lines.filter(line => line.location !== null);
  const flaggedLine = locatedLines.find(isLineFlagged);
  if (flaggedLine) return focusLine(flaggedLine);
  // Centring the second line shows the column headings and the first rows.
  return {location: (locatedLines[1] ?? locatedLines[0])?.location ?? undefined, outline: 'none'};
}
