import type {ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../../components/Banner';
import type {TotalCheck} from '../../../domain';
import {explainDifference} from '../../../features/invoiceDrafts/draftChecks';
import {createAdjustmentLine, editHeader, insertLine} from '../../../features/invoiceDrafts/draftEdits';
import {useFormatters} from '../../../hooks/useFormatters';
import type {TotalsAdjustment} from '../../../services/generatedApi';
import type {LoadedReview} from '../useReview';

/** Offers the one-tap explanation of a difference, or warns about one beyond the tolerance. */
export function DifferenceBanner({
  review,
  totalCheck,
}: {
  review: LoadedReview;
  totalCheck: TotalCheck;
}): ReactElement | null {
  const {draft, invoice, editDraft} = review;
  const {formatMoney} = useFormatters();
  const {difference, expectedTotal, isWarning} = totalCheck;
  const explanation = explainDifference(draft, difference, invoice?.adjustments ?? []);

  function addAdjustments(adjustments: TotalsAdjustment[]): void {
    const lines = adjustments.map(adjustment => createAdjustmentLine(createUuid(), adjustment));
    editDraft(current => lines.reduce((next, line) => insertLine(next, line), current));
  }

  if (explanation?.cause === 'adjustments') {
    const {adjustments} = explanation;
    return (
      <Banner
        icon="calculator-outline"
        message={adjustments
          .map(({description, amount}) => `${description} ${formatMoney(amount)}`)
          .join(', ')}
        detail="This is in the total, and explains the difference."
        action={{
          label: adjustments.length === 1 ? 'Add as a line' : 'Add as lines',
          onPress: () => addAdjustments(adjustments),
        }}
      />
    );
  }
  if (explanation?.cause === 'taxIncluded') {
    return (
      <Banner
        icon="calculator-outline"
        message="Do these prices include tax?"
        detail="The lines match the total without adding it."
        action={{
          label: 'Yes, they do',
          onPress: () => editDraft(current => editHeader(current, {pricesIncludeTax: true})),
        }}
      />
    );
  }
  if (!isWarning || draft.lines.length === 0) return null;
  return (
    <Banner
      icon="calculator-outline"
      message={`The lines and tax come to ${formatMoney(expectedTotal)}`}
      detail={`The total says ${formatMoney(expectedTotal.plus(difference))}. Look for a missing or misread line, or confirm anyway.`}
    />
  );
}
