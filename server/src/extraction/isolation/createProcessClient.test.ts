import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';
import {createProcessClient, ProcessExitError} from './createProcessClient.ts';

function createClient() {
  const client = createProcessClient(new URL('../../../test/support/scriptedProcess', import.meta.url));
  onTestFinished(client.close);
  return client;
}

it('answers concurrent requests each with its own response', async () => {
  const client = createClient();

  expect(await Promise.all([client.sendRequest('a'), client.sendRequest('b')])).toEqual(['a', 'b']);
});

it('rejects with the error that the handler throws', async () => {
  await expect(createClient().sendRequest('throw')).rejects.toThrow('scripted failure');
});

it('discards the child after its handler throws', async () => {
  const client = createClient();

  await Promise.allSettled([client.sendRequest('throw')]);

  expect(client.getProcessId()).toBeUndefined();
});

it('starts a new child after a crash', async () => {
  const client = createClient();

  await expect(client.sendRequest('crash')).rejects.toThrow(ProcessExitError);
  expect(await client.sendRequest('next')).toBe('next');
});

it('replaces a blocked child when the request is aborted', async () => {
  const client = createClient();
  await client.waitUntilReady();

  await expect(client.sendRequest('hang', {signal: AbortSignal.timeout(100)})).rejects.toThrow('timeout');
  expect(await client.sendRequest('next')).toBe('next');
});

it('keeps the child when a request is aborted in the queue', async () => {
  const client = createClient();
  await client.waitUntilReady();
  const processId = client.getProcessId();

  await expect(client.sendRequest('hang', {signal: AbortSignal.abort()})).rejects.toThrow('aborted');
  await client.sendRequest('next');

  expect(client.getProcessId()).toBe(processId);
});

it('kills a child that exceeds timeoutMs', async () => {
  await expect(createClient().sendRequest('hang', {timeoutMs: 100})).rejects.toThrow(ProcessExitError);
});

it('kills a blocked child that exceeds maxResidentBytes', async () => {
  await expect(createClient().sendRequest('allocate')).rejects.toThrow(ProcessExitError);
});

it('rejects requests after close', async () => {
  const client = createClient();
  await client.close();

  await expect(client.sendRequest('a')).rejects.toThrow('is closed');
});

it('ends a blocked child when its parent is killed', async () => {
  const parent = spawn(process.execPath, ['--import', 'tsx', 'test/support/scriptedParent.ts']);
  await once(parent.stdout, 'data');
  parent.stderr.resume();

  parent.kill('SIGKILL');

  // The child inherits the parent's standard error, so the stream ends only when both have ended.
  await once(parent.stderr, 'end');
  expect(parent.stderr.readableEnded).toBe(true);
});
