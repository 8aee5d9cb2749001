import type {ReactElement} from 'react';
import {DecimalField} from '../../../components/form/DecimalField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {LINE_KINDS} from '../../../domain';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {setDiscount, setKind} from '../../../features/invoiceDrafts/lineEdits';
import {LINE_KIND_LABELS} from '../../../features/invoiceDrafts/lineText';
import {ScrollTarget} from './ScrollTarget';

const KIND_OPTIONS = LINE_KINDS.map(kind => ({value: kind, label: LINE_KIND_LABELS[kind]}));

interface LineTermsFieldsProps {
  line: DraftLine;
  error: string | undefined;
  isScrolledIntoView: boolean;
  onEdit(edit: LineEdit): void;
}

/** The kind and the discount, which most lines do not need. */
export function LineTermsFields({
  line,
  error,
  isScrolledIntoView,
  onEdit,
}: LineTermsFieldsProps): ReactElement {
  return (
    <ScrollTarget trigger={isScrolledIntoView} className="gap-3">
      <SegmentedControl
        label="Type of line"
        options={KIND_OPTIONS}
        value={line.kind}
        onChange={kind => onEdit(current => setKind(current, kind))}
      />
      <DecimalField
        label="Discount"
        suffix="%"
        placeholder="0"
        value={line.discountPct}
        error={error}
        onChangeText={value => onEdit(current => setDiscount(current, value))}
      />
    </ScrollTarget>
  );
}
