import type {Unsubscribe} from '../device/Device';
import {createClientError, isTransientError, type ApiError} from '../services/apiError';
import type {ApiResult} from '../services/httpClient';
import {logError} from '../utils/logError';
import {getRetryDelayMs} from './backoff';
import {findDependants, findNextWrite, findSupersededWrite} from './dependencies';
import type {SendWrite} from './sendWrite';
import {withVersion, type VersionChains} from './VersionChains';
import type {NewWrite, WriteLog} from './WriteLog';
import type {StoredWrite} from './writeTypes';

export interface QueueSnapshot {
  writes: StoredWrite[];
  sendingWriteId: string | null;
  /** Why the queue is backing off, or null when it is not. */
  transientError: ApiError | null;
}

export interface QueueEvent {
  snapshot: QueueSnapshot;
  /** Present when the server has just accepted or rejected a write. */
  outcome?: {write: StoredWrite; result: ApiResult};
}

/** Sends persisted writes in order, one at a time. docs/offline.md describes the rules. */
export class WriteQueue {
  private isOnline = false;
  private isDraining = false;
  private isStopped = false;
  private sendingWriteId: string | null = null;
  private transientError: ApiError | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(event: QueueEvent) => void>();

  constructor(
    private readonly log: WriteLog,
    private readonly versionChains: VersionChains,
    private readonly sendWrite: SendWrite,
  ) {}

  async load(): Promise<void> {
    await Promise.all([this.log.load(), this.versionChains.load()]);
    this.emit();
  }

  subscribe(listener: (event: QueueEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getSnapshot(): QueueSnapshot {
    return {
      writes: this.log.writes,
      sendingWriteId: this.sendingWriteId,
      transientError: this.transientError,
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.sendNow();
  }

  /** Leaves storage to the next queue, which repeats a request that is still in flight. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.setOnline(false);
    await this.runExclusively(() => Promise.resolve());
  }

  /** Ends the current backoff delay. */
  sendNow(): void {
    clearTimeout(this.retryTimer);
    this.transientError = null;
    this.emit();
    this.drain();
  }

  /**
   * Resolves once the write is in storage, and rejects when it cannot be stored. It takes the
   * position of the rejected write that it corrects: `replacedWriteId`, or one that it repeats.
   */
  enqueue(newWrite: NewWrite, replacedWriteId?: string): Promise<StoredWrite> {
    return this.changeQueue(() => {
      const named = this.log.findWrite(replacedWriteId);
      const replaced =
        named?.rejection === undefined ? findSupersededWrite(this.log.writes, newWrite) : named;
      return this.log.addWrite(newWrite, replaced);
    });
  }

  /** Queues a rejected write again. `version` overwrites the edit that it conflicted with. */
  retry(writeId: string, version?: number): Promise<void> {
    return this.changeQueue(async () => {
      const write = this.log.findWrite(writeId);
      if (write?.rejection === undefined) return;
      await this.log.addWrite(version === undefined ? write : withVersion(write, version), write);
    });
  }

  /**
   * Removes a write and its photos, and rejects the writes that depend on it, so that the user
   * decides about each. Resolves with false when the write is in flight or has left the queue.
   */
  discard(writeId: string): Promise<boolean> {
    return this.changeQueue(async () => {
      const write = this.log.findWrite(writeId);
      if (write === undefined || write.id === this.sendingWriteId) return false;
      if (write === findNextWrite(this.log.writes)) this.transientError = null;
      for (const dependant of findDependants(this.log.writes, [write])) {
        if (dependant.rejection !== undefined) continue;
        await this.log.rejectWrite(dependant, createClientError('dependency_discarded'));
      }
      await this.log.deleteWrite(write);
      return true;
    });
  }

  /** Runs one task at a time, so that none sees the queue between another's storage calls. */
  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  private async changeQueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = await this.runExclusively(task);
    this.emit();
    this.drain();
    return result;
  }

  private async drain(): Promise<void> {
    if (this.isDraining) return;
    this.isDraining = true;
    try {
      while (this.isOnline && this.transientError === null && findNextWrite(this.log.writes) !== undefined) {
        const write = await this.runExclusively(() => this.beginAttempt());
        if (write === undefined) continue;
        const result = await this.sendWrite(write);
        if (this.isStopped) return;
        await this.runExclusively(() => this.completeAttempt(write, result));
      }
    } catch (error) {
      logError('Updating the stored write queue failed', error);
      this.sendingWriteId = null;
      this.scheduleRetry(createClientError('storage_failed'));
    } finally {
      this.isDraining = false;
    }
  }

  /** The version is fixed before the first request, so that every replay of a key has the same body. */
  private async beginAttempt(): Promise<StoredWrite | undefined> {
    let write = findNextWrite(this.log.writes);
    if (write === undefined) return undefined;
    if (!write.wasAttempted) {
      write = {...this.versionChains.rebaseWrite(write), wasAttempted: true};
      await this.log.saveWrite(write);
    }
    this.sendingWriteId = write.id;
    this.emit();
    return write;
  }

  private async completeAttempt(write: StoredWrite, result: ApiResult): Promise<void> {
    this.sendingWriteId = null;
    const {error} = result;
    if (error !== undefined && isTransientError(error)) return this.scheduleRetry(error);

    if (error === undefined) {
      await this.versionChains.recordReply(write, result.data);
      await this.log.deleteWrite(write);
    } else {
      await this.log.rejectWrite(write, error);
    }
    this.failureCount = 0;
    this.emit({write, result});
  }

  private scheduleRetry(error: ApiError): void {
    this.failureCount += 1;
    this.transientError = error;
    clearTimeout(this.retryTimer);
    if (this.isOnline)
      this.retryTimer = setTimeout(() => this.sendNow(), getRetryDelayMs(this.failureCount, error));
    this.emit();
  }

  private emit(outcome?: QueueEvent['outcome']): void {
    const event = {snapshot: this.getSnapshot(), outcome};
    this.listeners.forEach(listener => listener(event));
  }
}
