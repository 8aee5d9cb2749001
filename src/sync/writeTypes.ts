import {z} from 'zod';
import type {StoredFile} from '../device/Device';
import {apiErrorSchema, type ApiError} from '../services/apiError';
import type {Invoice} from '../services/generatedApi';
import type {MutationOperation, OperationArgs, OperationReply} from '../services/operations';

type BusinessMutation = {
  [Name in MutationOperation]: OperationArgs<Name> extends {businessId: string} ? Name : never;
}[MutationOperation];

/** `uploadInvoice` is the multipart form of POST /invoices; the others are generated operations. */
export type WriteOperation = BusinessMutation | 'uploadInvoice';

export type WriteArgs<Name extends WriteOperation> = Name extends BusinessMutation
  ? Omit<OperationArgs<Name>, 'businessId'>
  : {body: {id: string}; pages: StoredFile[]};

export type WriteReply<Name extends WriteOperation> = Name extends BusinessMutation
  ? OperationReply<Name>
  : Invoice;

const storedFileSchema = z.object({relativePath: z.string(), name: z.string(), mimeType: z.string()});

export const storedWriteSchema = z.object({
  id: z.string(),
  idempotencyKey: z.string(),
  businessId: z.string(),
  operation: z.string(),
  args: z.looseObject({
    id: z.string().optional(),
    body: z.looseObject({id: z.string().optional(), version: z.number().optional()}).optional(),
    pages: z.array(storedFileSchema).optional(),
  }),
  /** Names the record to the user, such as a supplier's name. */
  label: z.string().optional(),
  /** Epoch milliseconds, made strictly increasing so that it also orders the queue. */
  queuedAt: z.number(),
  /** Set before the first request. From then on the server may have applied the write. */
  wasAttempted: z.boolean(),
  rejection: z.object({error: apiErrorSchema, rejectedAt: z.number()}).optional(),
});

/** A write as the queue handles it, whatever its operation. */
export type StoredWrite = z.infer<typeof storedWriteSchema>;

/** A write as screens read it: checking `operation` narrows `args` and `reply`. */
export type Write<Names extends WriteOperation = WriteOperation> = {
  [Name in Names]: Omit<StoredWrite, 'operation' | 'args'> & {
    operation: Name;
    args: WriteArgs<Name>;
    /** Present once the server has accepted the write. */
    reply?: WriteReply<Name>;
  };
}[Names];

export type WriteResult<Reply = unknown> =
  | {status: 'synced'; reply: Reply}
  | {status: 'queued'; writeId: string}
  | {status: 'rejected'; error: ApiError};

/** The id of the record that the write creates or changes, if it names one. */
export function getRecordId(write: StoredWrite | Write): string | undefined {
  const {args} = write as StoredWrite;
  return args.id ?? args.body?.id;
}
