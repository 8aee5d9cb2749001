export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 when `values` is empty. */
export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : sumValues(values) / values.length;
}

/** `fraction` is at least 0 and below 1. Returns 0 when `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}
