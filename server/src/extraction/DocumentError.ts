import type {ExtractionFailureReason} from './types.ts';

/** A failure that the uploaded document causes, as opposed to a defect in the pipeline. */
export class DocumentError extends Error {
  readonly reason: ExtractionFailureReason;

  constructor(reason: ExtractionFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DocumentError';
    this.reason = reason;
  }
}
