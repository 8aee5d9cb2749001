/** Adds dayCount days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}
