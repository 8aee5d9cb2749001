import type {ReactElement} from 'react';
import {ActionMenuSheet} from '../../../components/overlay/ActionMenuSheet';
import type {LoadedReview} from '../useReview';
import type {ReviewSubmission} from '../useReviewSubmission';

interface ConflictSheetProps {
  review: LoadedReview;
  submission: ReviewSubmission;
}

export function ConflictSheet({review, submission}: ConflictSheetProps): ReactElement {
  const isConfirmedMeanwhile =
    review.invoice?.status === 'confirmed' && review.draft.baseStatus !== 'confirmed';
  return (
    <ActionMenuSheet
      visible={submission.isConflictOpen}
      title={`Someone else ${isConfirmedMeanwhile ? 'confirmed' : 'changed'} this invoice`}
      subtitle="Your edits are kept until you choose."
      onClose={() => submission.setIsConflictOpen(false)}
      actions={[
        {
          label: 'Keep mine',
          description: 'Saves your edits over theirs.',
          icon: 'person-outline',
          onPress: submission.overwrite,
        },
        {
          label: 'Keep theirs',
          description: 'Discards your edits.',
          icon: 'people-outline',
          onPress: review.discardEdits,
        },
      ]}
    />
  );
}
