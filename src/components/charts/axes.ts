import {addDays, differenceInCalendarDays, eachMonthOfInterval, formatISO, parseISO} from 'date-fns';
import {Decimal} from '../../domain';

const STEP_MULTIPLIERS = ['1', '2', '2.5', '5'];
const MAX_SECTION_COUNT = 5;
const MIN_STEP = '0.01';
/** A shorter period is labelled with days, and a longer one with months. */
const MAX_DAY_AXIS_DAY_COUNT = 75;

/** Runs from firstTickIndex × step to lastTickIndex × step. */
export interface ValueAxis {
  step: Decimal;
  firstTickIndex: number;
  lastTickIndex: number;
}

/** Returns the tightest axis with round ticks that contains all values, which must not be empty. */
export function getValueAxis(values: readonly (Decimal | string)[]): ValueAxis {
  const minValue = Decimal.min(...values);
  const maxValue = Decimal.max(...values);
  // A constant series gets a margin, so that its line does not lie on the edge of the plot.
  const margin = minValue.equals(maxValue) ? maxValue.abs().times('0.05') : new Decimal(0);
  for (let magnitude = new Decimal(MIN_STEP); ; magnitude = magnitude.times(10)) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude.times(multiplier);
      const firstTickIndex = minValue.minus(margin).dividedBy(step).floor().toNumber();
      const lastTickIndex = Math.max(
        firstTickIndex + 1,
        maxValue.plus(margin).dividedBy(step).ceil().toNumber(),
      );
      if (step.decimalPlaces() <= 2 && lastTickIndex - firstTickIndex <= MAX_SECTION_COUNT)
        return {step, firstTickIndex, lastTickIndex};
    }
  }
}

export function getTickValues({step, firstTickIndex, lastTickIndex}: ValueAxis): Decimal[] {
  return Array.from({length: lastTickIndex - firstTickIndex + 1}, (_, index) =>
    step.times(firstTickIndex + index),
  );
}

/** Keeps at most maxCount evenly spaced items, always including the last. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / Math.max(1, maxCount));
  return items.filter((_, index) => (items.length - 1 - index) % stride === 0);
}

export interface TimeAxis {
  /** The position of a YYYY-MM-DD date, from 0 to 1. */
  getFraction(date: string): number;
  tickUnit: 'day' | 'month' | 'monthAndYear';
  tickDates: string[];
}

export function getTimeAxis(startDate: string, endDate: string): TimeAxis {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  const dayCount = differenceInCalendarDays(end, start);
  const getFraction = (date: string): number =>
    dayCount === 0 ? 0.5 : differenceInCalendarDays(parseISO(date), start) / dayCount;
  const toDateString = (date: Date): string => formatISO(date, {representation: 'date'});
  if (dayCount <= MAX_DAY_AXIS_DAY_COUNT) {
    const tickDates = Array.from({length: dayCount + 1}, (_, index) => toDateString(addDays(start, index)));
    return {getFraction, tickUnit: 'day', tickDates};
  }
  const tickDates = eachMonthOfInterval({start, end})
    .map(toDateString)
    .filter(date => date >= startDate);
  return {getFraction, tickUnit: tickDates.length > 12 ? 'monthAndYear' : 'month', tickDates};
}
