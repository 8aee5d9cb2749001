import {useMemo} from 'react';
import {useBusiness} from '../features/auth/useBusiness';
import {getToday} from '../utils/getToday';

const MS_PER_MINUTE = 60_000;

/** Today (YYYY-MM-DD) in the business's time zone, as of this render. */
export function useToday(): string {
  const {timeZone} = useBusiness();
  // Constructing an Intl format is slow on Hermes, and the date changes only on a whole minute.
  const minuteStartMs = Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
  return useMemo(() => getToday(timeZone, new Date(minuteStartMs)), [timeZone, minuteStartMs]);
}
