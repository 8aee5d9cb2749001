import type {z} from 'zod';
import {createValidationError, type FieldError} from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;
const MAX_QUOTED_LENGTH = 60;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldError['code'] {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_small') return 'too_small';
  if (issue.code === 'too_big') return 'too_large';
  return 'invalid';
}

function describeIssue({code, input, message}: z.core.$ZodIssue): string {
  // The message of invalid_type already names what was received.
  if (code === 'invalid_type') return message;
  if (Array.isArray(input)) return `${message}, received ${input.length} items`;
  if (typeof input === 'number') return `${message}, received ${input}`;
  if (typeof input !== 'string') return message;
  const isQuotable = input.length <= MAX_QUOTED_LENGTH;
  return `${message}, received ${isQuotable ? JSON.stringify(input) : `${input.length} characters`}`;
}

/** Throws validation_failed, with the path of each invalid field. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(issue => ({
      path: issue.path.join('.'),
      code: getFieldErrorCode(issue),
      message: describeIssue(issue),
    })),
  );
}
