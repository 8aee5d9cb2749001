import {z} from 'zod';
import type {RecordStorage} from '../store/RecordStorage';
import {getRecordId, isCreate, type StoredWrite} from './writeTypes';

const MAX_CHAIN_COUNT = 200;

/** Every version of the record after `baseVersion`, up to `latestVersion`, was written by this phone. */
export const versionChainSchema = z.object({
  baseVersion: z.number(),
  latestVersion: z.number(),
  queuedAt: z.number(),
});
export type VersionChain = z.infer<typeof versionChainSchema>;

const versionedSchema = z.object({version: z.number()});
const replyVersionSchema = z.union([
  versionedSchema.transform(record => record.version),
  z.object({invoice: versionedSchema}).transform(reply => reply.invoice.version),
]);

export function withVersion(write: StoredWrite, version: number): StoredWrite {
  return {...write, args: {...write.args, body: {...write.args.body, version}}};
}

/**
 * Carries `version` from one write's reply to the next write of that record. Versions come only from
 * replies, so a colleague's edit still gives a conflict.
 */
export class VersionChains {
  private chains = new Map<string, VersionChain>();

  constructor(private readonly storage: RecordStorage<VersionChain>) {}

  async load(): Promise<void> {
    const entries = Object.entries(await this.storage.loadRecords());
    entries.sort(([, a], [, b]) => b.queuedAt - a.queuedAt);
    this.chains = new Map(entries.slice(0, MAX_CHAIN_COUNT));
    await Promise.all(entries.slice(MAX_CHAIN_COUNT).map(([id]) => this.storage.deleteRecord(id)));
  }

  rebaseWrite(write: StoredWrite): StoredWrite {
    const version = write.args.body?.version;
    const chain = this.chains.get(getRecordId(write) ?? '');
    if (version === undefined || chain === undefined) return write;
    const isInChain = version >= chain.baseVersion && version < chain.latestVersion;
    return isInChain ? withVersion(write, chain.latestVersion) : write;
  }

  async recordReply(write: StoredWrite, reply: unknown): Promise<void> {
    const recordId = getRecordId(write);
    const latestVersion = replyVersionSchema.safeParse(reply).data;
    // The reply to a write that the server did not check can include a colleague's edit.
    const sentVersion = isCreate(write) ? 0 : write.args.body?.version;
    if (recordId === undefined || latestVersion === undefined || sentVersion === undefined) return;

    const previous = this.chains.get(recordId);
    const isContinuous = previous !== undefined && sentVersion <= previous.latestVersion;
    const chain = {
      baseVersion: isContinuous ? previous.baseVersion : sentVersion,
      latestVersion,
      queuedAt: write.queuedAt,
    };
    await this.storage.saveRecord(recordId, chain);
    this.chains.set(recordId, chain);
  }
}
