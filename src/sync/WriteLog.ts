import {v4 as createUuid} from 'uuid';
import type {FileStore} from '../device/Device';
import type {ApiError} from '../services/apiError';
import type {RecordStorage} from '../store/RecordStorage';
import {logError} from '../utils/logError';
import type {StoredWrite} from './writeTypes';

export type NewWrite = Pick<StoredWrite, 'businessId' | 'operation' | 'args' | 'label'>;

/** The queue's contents. Each change reaches storage before it reaches `writes`. */
export class WriteLog {
  /** In queue order. Replaced, never mutated. */
  writes: StoredWrite[] = [];
  private lastTimestamp = 0;

  constructor(
    private readonly storage: RecordStorage<StoredWrite>,
    private readonly fileStore: Pick<FileStore, 'deleteFile'>,
  ) {}

  async load(): Promise<void> {
    this.setWrites(Object.values(await this.storage.loadRecords()));
    this.lastTimestamp = Math.max(
      0,
      ...this.writes.map(write => write.rejection?.rejectedAt ?? write.queuedAt),
    );
  }

  findWrite(writeId: string | undefined): StoredWrite | undefined {
    return this.writes.find(write => write.id === writeId);
  }

  /** Saves a write under a new idempotency key: at the end, or in the position of `replaced`. */
  async addWrite(
    {businessId, operation, args, label}: NewWrite,
    replaced?: StoredWrite,
  ): Promise<StoredWrite> {
    const write: StoredWrite = {
      id: replaced?.id ?? createUuid(),
      idempotencyKey: createUuid(),
      businessId,
      operation,
      // The copy is what a restart would load, and is safe from the caller's later mutations.
      args: JSON.parse(JSON.stringify(args)),
      label,
      queuedAt: replaced?.queuedAt ?? this.createTimestamp(),
      wasAttempted: false,
    };
    await this.saveWrite(write);
    if (replaced !== undefined) await this.deleteUnusedPages(replaced);
    return write;
  }

  async saveWrite(write: StoredWrite): Promise<void> {
    await this.storage.saveRecord(write.id, write);
    this.setWrites([...this.writes.filter(other => other.id !== write.id), write]);
  }

  rejectWrite(write: StoredWrite, error: ApiError): Promise<void> {
    return this.saveWrite({...write, rejection: {error, rejectedAt: this.createTimestamp()}});
  }

  async deleteWrite(write: StoredWrite): Promise<void> {
    await this.storage.deleteRecord(write.id);
    this.setWrites(this.writes.filter(other => other.id !== write.id));
    await this.deleteUnusedPages(write);
  }

  private async deleteUnusedPages({args}: StoredWrite): Promise<void> {
    const usedPaths = this.writes.flatMap(write => write.args.pages ?? []).map(page => page.relativePath);
    const unusedPages = (args.pages ?? []).filter(page => !usedPaths.includes(page.relativePath));
    await Promise.all(
      unusedPages.map(page =>
        this.fileStore
          .deleteFile(page)
          .catch(error => logError(`Deleting ${page.relativePath} failed`, error)),
      ),
    );
  }

  /** Strictly increasing, even when the clock is set back. */
  private createTimestamp(): number {
    this.lastTimestamp = Math.max(Date.now(), this.lastTimestamp + 1);
    return this.lastTimestamp;
  }

  private setWrites(writes: StoredWrite[]): void {
    this.writes = writes.sort((a, b) => a.queuedAt - b.queuedAt);
  }
}
