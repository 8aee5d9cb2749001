import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {DataList} from '../../../components/DataList';
import {Screen} from '../../../components/Screen';
import {useBusiness} from '../../../features/auth/useBusiness';
import {checkDraftTotal} from '../../../features/invoiceDrafts/draftAmounts';
import {getPriceIncreasePct, isLineFlagged} from '../../../features/invoiceDrafts/draftChecks';
import {editHeader} from '../../../features/invoiceDrafts/draftEdits';
import {
  getSupplierName,
  type DraftLine,
  type InvoiceDraft,
} from '../../../features/invoiceDrafts/invoiceDraft';
import {useDraftPreview} from '../../../features/invoiceDrafts/useDraftPreview';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useLineEditor} from '../useLineEditor';
import {usePageFocus} from '../usePageFocus';
import type {LoadedReview} from '../useReview';
import {useReviewSubmission} from '../useReviewSubmission';
import {useReviewValidation} from '../useReviewValidation';
import {ConflictSheet} from './ConflictSheet';
import {DifferenceBanner} from './DifferenceBanner';
import {HeaderCard} from './HeaderCard';
import {LineCard} from './LineCard';
import {LineEditorSheet} from './LineEditorSheet';
import {LineFilterBar} from './LineFilterBar';
import {NoLinesState} from './NoLinesState';
import {PackOffersBanner} from './PackOffersBanner';
import {DuplicateBanner, ExtractionBanner, SubmissionBanner} from './ReviewBanners';
import {ReviewHeader} from './ReviewHeader';
import {ReviewOrderCard} from './ReviewOrderCard';
import {ScrollableListHeader} from './ScrollableListHeader';
import {TotalsFooter} from './TotalsFooter';

function isHeaderUncertain({header, baseStatus}: InvoiceDraft): boolean {
  if (baseStatus === 'confirmed') return false;
  const isIncomplete = [getSupplierName(header), header.number, header.date, header.total].some(
    value => !value,
  );
  return isIncomplete || header.lowConfidenceFields.length > 0 || header.printedCurrency !== null;
}

function getLineKey(line: DraftLine): string {
  return line.id;
}

export function ReviewForm({review}: {review: LoadedReview}): ReactElement {
  const {draft, isEdited, editDraft} = review;
  const {header, lines, baseStatus} = draft;
  const {alertThresholdPct} = useBusiness();
  const isKeyboardVisible = useIsKeyboardVisible();
  const submission = useReviewSubmission(review);
  const {listRef, today, headerErrors, problem, scrollTarget, validate} = useReviewValidation(
    draft,
    submission.error,
  );
  useDraftPreview(draft, editDraft, isEdited && !submission.isSubmitting);

  const [isHeaderExpanded, setIsHeaderExpanded] = useState(
    isHeaderUncertain(draft) || 'date' in headerErrors,
  );
  const [isFlaggedOnly, setIsFlaggedOnly] = useState(false);
  const [pageBottom, setPageBottom] = useState<number>();
  const lineEditor = useLineEditor(review, isFlaggedOnly);

  const {pageFocus, setFocusedField, followViewableLines} = usePageFocus(
    review,
    lineEditor.isOpen ? lineEditor.line : undefined,
  );
  const totalCheck = checkDraftTotal(draft);
  const flaggedLines = lines.filter(isLineFlagged);
  const getIncreasePct = (line: DraftLine): string | null =>
    getPriceIncreasePct(line, lines, alertThresholdPct);

  function confirmInvoice(): void {
    const blockingProblem = validate();
    if (blockingProblem === undefined) submission.submit('confirm');
    else if (blockingProblem.area === 'header') setIsHeaderExpanded(true);
    else setIsFlaggedOnly(false);
  }

  const confirmAction = {
    label: baseStatus === 'confirmed' ? 'Save' : 'Confirm',
    isLoading: submission.isSubmitting,
    onPress: confirmInvoice,
  };
  return (
    // An edit made while the save is in flight would be lost.
    <View collapsable={false} className="flex-1" pointerEvents={submission.isSubmitting ? 'none' : 'auto'}>
      <Screen
        header={
          <ReviewHeader
            review={review}
            submission={submission}
            pageFocus={pageFocus}
            onPageBottomChange={setPageBottom}
          />
        }
        footer={
          !isKeyboardVisible && (
            <TotalsFooter draft={draft} totalCheck={totalCheck} problem={problem} action={confirmAction} />
          )
        }>
        <DataList
          ref={listRef}
          data={isFlaggedOnly ? flaggedLines : lines}
          keyExtractor={getLineKey}
          onViewableItemsChanged={followViewableLines}
          renderItem={({item}) => (
            <LineCard
              line={item}
              priceIncreasePct={getIncreasePct(item)}
              onOpen={lineEditor.openLine}
              onEdit={lineEditor.editLineById}
            />
          )}
          header={
            <ScrollableListHeader listRef={listRef}>
              <SubmissionBanner review={review} submission={submission} />
              <ExtractionBanner review={review} />
              <DuplicateBanner duplicate={draft.duplicate} />
              <HeaderCard
                header={header}
                errors={headerErrors}
                scrollTarget={scrollTarget}
                today={today}
                expectedTotal={totalCheck.expectedTotal}
                isExpanded={isHeaderExpanded}
                onExpandedChange={isExpanded => {
                  setIsHeaderExpanded(isExpanded);
                  setFocusedField(undefined);
                }}
                onChange={changes => editDraft(current => editHeader(current, changes))}
                onFieldFocus={setFocusedField}
              />
              <DifferenceBanner review={review} totalCheck={totalCheck} />
              <PackOffersBanner review={review} />
              <ReviewOrderCard review={review} />
              {lines.length > 0 && (
                <LineFilterBar
                  lineCount={lines.length}
                  flaggedLineCount={flaggedLines.length}
                  isFlaggedOnly={isFlaggedOnly}
                  onFlaggedOnlyChange={setIsFlaggedOnly}
                  onAddLine={lineEditor.addLine}
                />
              )}
            </ScrollableListHeader>
          }
          emptyState={
            <NoLinesState
              hasLines={lines.length > 0}
              onShowAll={() => setIsFlaggedOnly(false)}
              onAddLine={lineEditor.addLine}
            />
          }
        />
        {lineEditor.isOpen && pageBottom !== undefined && <View className="absolute inset-0 bg-scrim" />}
        <LineEditorSheet
          editor={lineEditor}
          priceIncreasePct={lineEditor.line ? getIncreasePct(lineEditor.line) : null}
          pageBottom={pageBottom}
        />
        <ConflictSheet review={review} submission={submission} />
      </Screen>
    </View>
  );
}
