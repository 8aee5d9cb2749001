/** Records a failure that the app recovers from. `context` names the operation and its arguments. */
export function logError(context: string, error: unknown): void {
  console.warn(context, error);
}
