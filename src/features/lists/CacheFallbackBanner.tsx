import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';

interface CacheFallbackBannerProps {
  list: {isPartial: boolean; isFetching: boolean};
  /** The plural of what is listed, such as "invoices". */
  noun: string;
}

/** Shown when the server could not answer, so that the list comes from the cache and may be incomplete. */
export function CacheFallbackBanner({list, noun}: CacheFallbackBannerProps): ReactElement | null {
  const isUnanswered = list.isPartial && !list.isFetching;
  // The delay skips the render between a change of filters and the start of its request.
  const wasUnanswered = useDebouncedValue(isUnanswered);
  if (!isUnanswered || !wasUnanswered) return null;
  return (
    <Banner
      tone="neutral"
      message={`Only ${noun} saved on this phone`}
      detail={`Older ${noun} and searching by product need a connection.`}
    />
  );
}
