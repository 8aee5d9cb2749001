import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {getPackOffer} from '../../../features/invoiceDrafts/draftChecks';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {acceptPack} from '../../../features/invoiceDrafts/lineEdits';
import {formatPackInput} from '../../../features/invoiceDrafts/lineText';
import {useFormatters} from '../../../hooks/useFormatters';
import type {LoadedReview} from '../useReview';

/** A single offer is accepted on its line. */
const MIN_OFFER_COUNT = 2;

/** Accepts the printed pack size of every line that needs one. */
export function PackOffersBanner({review: {draft, editDraft}}: {review: LoadedReview}): ReactElement | null {
  const formatters = useFormatters();
  const offerCount = draft.lines.filter(getPackOffer).length;
  if (offerCount < MIN_OFFER_COUNT) return null;

  function acceptOffer(line: DraftLine): DraftLine {
    const pack = getPackOffer(line);
    return pack ? acceptPack(line, pack, formatPackInput(pack, formatters)) : line;
  }

  return (
    <Banner
      icon="cube-outline"
      message={`${offerCount} new pack sizes`}
      detail="Accept them to compare these prices."
      action={{
        label: 'Accept all',
        onPress: () => editDraft(current => ({...current, lines: current.lines.map(acceptOffer)})),
      }}
    />
  );
}
