export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `fraction` is 0 to 1; 0.5 gives the median. Returns undefined when `values` is empty. */
export function getQuantile(values: number[], fraction: number): number | undefined {
  return values.toSorted((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * fraction))];
}

export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : sumValues(values) / values.length;
}
