import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getUserKeyPrefix} from '../../src/store/storageKeys';
import type {NewWrite} from '../../src/sync/WriteLog';

/** Stores writes as an earlier run of the app would have. They are sent after the next page load. */
export async function seedWrites(page: Page, userId: string, writes: NewWrite[]) {
  const entries = writes.map((write, index) => {
    const value = {
      ...write,
      id: randomUUID(),
      idempotencyKey: randomUUID(),
      queuedAt: Date.now() + index,
      wasAttempted: false,
    };
    return [getUserKeyPrefix(userId, 'writes') + value.id, JSON.stringify({version: 1, value})];
  });
  await page.evaluate(
    pairs => pairs.forEach(([key, value]) => localStorage.setItem(`storage:${key}`, value)),
    entries,
  );
}
