import {useContext, useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {DecimalField} from '../../../components/form/DecimalField';
import {ScrollIntoViewContext} from '../../../components/ScrollContent';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {LINE_KINDS} from '../../../domain';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {setDiscount, setKind} from '../../../features/invoiceDrafts/lineEdits';
import {LINE_KIND_LABELS} from '../../../features/invoiceDrafts/lineText';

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
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isScrolledIntoView && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [isScrolledIntoView, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-3">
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
    </View>
  );
}
