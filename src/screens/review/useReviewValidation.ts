import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard} from 'react-native';
import {useBusiness} from '../../features/auth/useBusiness';
import {
  findDraftProblem,
  getHeaderErrors,
  type DraftProblem,
  type HeaderErrors,
} from '../../features/invoiceDrafts/draftErrors';
import type {DraftLine, InvoiceDraft} from '../../features/invoiceDrafts/invoiceDraft';
import type {ApiError} from '../../services/apiError';
import {getToday} from '../../utils/getToday';

/** Where in the list's viewport the invalid line comes to rest: 0 is the top. */
const SCROLL_VIEW_POSITION = 0.4;

interface ReviewValidation {
  listRef: RefObject<FlashListRef<DraftLine> | null>;
  today: string;
  /** Before the first Confirm, only a wrong date shows: an empty field is not yet an error. */
  headerErrors: HeaderErrors;
  /** Undefined before the first Confirm. */
  problem: DraftProblem | undefined;
  /** What blocked the last Confirm, as a new object for each press. A header field scrolls itself into view. */
  scrollTarget: DraftProblem | undefined;
  /** Shows the errors and scrolls to the first. The list must show every line by the next render. */
  validate(): DraftProblem | undefined;
}

export function useReviewValidation(
  draft: InvoiceDraft,
  serverError: ApiError | undefined,
): ReviewValidation {
  const {timeZone} = useBusiness();
  const [today, setToday] = useState(() => getToday(timeZone));
  const [scrollTarget, setScrollTarget] = useState<DraftProblem>();
  const listRef = useRef<FlashListRef<DraftLine>>(null);

  useEffect(() => {
    if (scrollTarget?.area === 'line') {
      listRef.current?.scrollToIndex({
        index: scrollTarget.index,
        viewPosition: SCROLL_VIEW_POSITION,
        animated: true,
      });
    } else if (scrollTarget?.area === 'noLines') {
      listRef.current?.scrollToEnd({animated: true});
    }
  }, [scrollTarget]);

  useEffect(() => {
    if (serverError) listRef.current?.scrollToTop({animated: true});
  }, [serverError]);

  function validate(): DraftProblem | undefined {
    Keyboard.dismiss();
    // The screen can stay open past midnight.
    const currentDate = getToday(timeZone);
    const problem = findDraftProblem(draft, currentDate);
    setToday(currentDate);
    setScrollTarget(problem);
    return problem;
  }

  const errors = getHeaderErrors(draft.header, today);
  const earlyErrors = errors.date && draft.header.date !== null ? {date: errors.date} : {};
  return {
    listRef,
    today,
    headerErrors: scrollTarget ? errors : earlyErrors,
    problem: scrollTarget && findDraftProblem(draft, today),
    scrollTarget,
    validate,
  };
}
