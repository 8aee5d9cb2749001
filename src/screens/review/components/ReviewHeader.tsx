import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {HeaderAction} from '../../../components/AppHeader';
import type {InvoiceDraft} from '../../../features/invoiceDrafts/invoiceDraft';
import {getPageSources} from '../../../features/invoicePages/pageSources';
import {ScreenHeader} from '../../../navigation/ScreenHeader';
import type {LoadedReview} from '../useReview';
import type {ReviewSubmission} from '../useReviewSubmission';
import {PageStrip, type PageFocus} from './PageStrip';
import {ReviewMenu} from './ReviewMenu';

const TITLES: Partial<Record<InvoiceDraft['baseStatus'], string>> = {
  new: 'New invoice',
  confirmed: 'Edit invoice',
};

interface ReviewHeaderProps {
  review: LoadedReview;
  submission: ReviewSubmission;
  pageFocus: PageFocus;
  onPageBottomChange(bottom: number): void;
}

/** What stays above the scrolling fields: the title, its menu and the page. */
export function ReviewHeader({
  review,
  submission,
  pageFocus,
  onPageBottomChange,
}: ReviewHeaderProps): ReactElement {
  const {draft, invoice, upload, isEdited} = review;
  const {id: invoiceId, baseStatus} = draft;
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sources = useMemo(
    () => (invoice ? getPageSources(invoice, upload?.args.pages) : []),
    [invoice, upload],
  );
  const openPage = useCallback(
    (pageNumber: number) => navigation.navigate('PageViewer', {invoiceId, pageNumber}),
    [navigation, invoiceId],
  );

  return (
    <>
      <ScreenHeader
        title={TITLES[baseStatus] ?? 'Review invoice'}
        caption={baseStatus === 'new' && isEdited ? 'Draft saved' : undefined}>
        <HeaderAction icon="ellipsis-vertical" label="More actions" onPress={() => setIsMenuOpen(true)} />
      </ScreenHeader>
      {invoice && (
        <PageStrip
          sources={sources}
          pages={invoice.pages}
          {...pageFocus}
          onOpen={openPage}
          onBottomChange={onPageBottomChange}
        />
      )}
      <ReviewMenu
        review={review}
        submission={submission}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
