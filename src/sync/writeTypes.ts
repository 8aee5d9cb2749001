import {z} from 'zod';
import type {StoredFile} from '../device/Device';
import {apiErrorSchema, type ApiError} from '../services/apiError';
import type {Invoice} from '../services/generatedApi';
import type {MutationOperation, OperationArgs, OperationReply} from '../services/operations';

type BusinessMutation = {
  [Name in MutationOperation]: OperationArgs<Name> extends {businessId: string} ? Name : never;
}[MutationOperation];

type GeneratedWrites = {
  [Name in BusinessMutation]: {args: Omit<OperationArgs<Name>, 'businessId'>; reply: OperationReply<Name>};
};

interface WriteTypes extends GeneratedWrites {
  /** The multipart form of POST /invoices. */
  uploadInvoice: {args: {body: {id: string}; pages: StoredFile[]}; reply: Invoice};
}

export type WriteOperation = keyof WriteTypes;
export type WriteArgs<Name extends WriteOperation> = WriteTypes[Name]['args'];
export type WriteReply<Name extends WriteOperation> = WriteTypes[Name]['reply'];

export const storedFileSchema = z.object({relativePath: z.string(), name: z.string(), mimeType: z.string()});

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

interface TypedWrite<Name, Args, Reply> extends Omit<StoredWrite, 'operation' | 'args'> {
  operation: Name;
  args: Args;
  /** Present once the server has accepted the write. */
  reply?: Reply;
}

/** A write as screens read it: checking `operation` narrows `args` and `reply`. */
export type Write = {
  [Name in WriteOperation]: TypedWrite<Name, WriteArgs<Name>, WriteReply<Name>>;
}[WriteOperation];

export type WriteResult<Reply = unknown> =
  | {status: 'synced'; reply: Reply}
  | {status: 'queued'; writeId: string}
  | {status: 'rejected'; error: ApiError};

/** The id of the record that the write creates or changes, if it names one. */
export function getRecordId(write: Pick<StoredWrite, 'args'> | Write): string | undefined {
  const {args} = write as StoredWrite;
  return args.id ?? args.body?.id;
}

export function isCreate({args}: StoredWrite): boolean {
  return args.id === undefined && args.body?.id !== undefined;
}
