import {formatISO} from 'date-fns';
import {getLocalDate} from '../domain';
import {logError} from './logError';

/**
 * Today (YYYY-MM-DD) in `timeZone`. Hermes throws for a zone that the phone's system lacks or lists
 * under an older name, such as Europe/Kyiv or Asia/Kolkata; the phone's own date is used then.
 */
export function getToday(timeZone: string, now = new Date()): string {
  try {
    return getLocalDate(now, timeZone);
  } catch (error) {
    logError(`timeZone "${timeZone}" is not available`, error);
    return formatISO(now, {representation: 'date'});
  }
}
