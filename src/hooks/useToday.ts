import {getLocalDate} from '../domain';
import {useBusiness} from '../features/auth/useBusiness';

/** Today (YYYY-MM-DD) in the business's time zone, as of this render. */
export function useToday(): string {
  return getLocalDate(new Date(), useBusiness().timeZone);
}
