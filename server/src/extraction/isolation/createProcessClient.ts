import type {ChildProcess, Serializable} from 'node:child_process';
import {once} from 'node:events';
import {startProcess} from './launch.ts';
import type {ChildMessage} from './messages.ts';

export interface RequestOptions {
  /** Aborting rejects the request at once, and kills the child if it is working on that request. */
  signal?: AbortSignal;
  /** Kills the child when it works on the request for longer. Time in the queue and start-up do not count. */
  timeoutMs?: number;
}

export interface ProcessClient<Request, Response> {
  /** Starts the child if none is running, and resolves when it accepts requests. */
  waitUntilReady(): Promise<void>;
  /** Undefined while no child is running. */
  getProcessId(): number | undefined;
  /** Requests run one at a time. After an error, a crash or a kill, the next request starts a new child. */
  sendRequest(request: Request, options?: RequestOptions): Promise<Response>;
  close(): Promise<void>;
}

/** The child process ended while it was working on a request. */
export class ProcessExitError extends Error {}

function isRunning(child: ChildProcess | undefined): child is ChildProcess {
  return child !== undefined && child.connected && !child.killed;
}

/** An idle child does not keep the parent's event loop alive. */
function setReferenced(child: ChildProcess, isReferenced: boolean): void {
  for (const handle of [child, child.channel]) {
    if (isReferenced) handle?.ref();
    else handle?.unref();
  }
}

async function receiveMessage<Response>(child: ChildProcess): Promise<ChildMessage<Response>> {
  const listeners = new AbortController();
  const {signal} = listeners;
  setReferenced(child, true);
  try {
    return await Promise.race([
      once(child, 'message', {signal}).then(([message]): ChildMessage<Response> => message),
      once(child, 'exit', {signal}).then(([exitCode, signalName]) => {
        throw new ProcessExitError(`child process ended with exitCode ${exitCode} and signal ${signalName}`);
      }),
    ]);
  } finally {
    listeners.abort();
    setReferenced(child, false);
  }
}

function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal | undefined): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal?.reason);
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Runs the module at `entryUrl` (no file extension), which calls serveRequests, in a child process. */
export function createProcessClient<Request extends Serializable, Response>(
  entryUrl: URL,
  environment?: NodeJS.ProcessEnv,
): ProcessClient<Request, Response> {
  let child: ChildProcess | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  async function getReadyChild(): Promise<ChildProcess> {
    if (isClosed) throw new Error(`the client of ${entryUrl} is closed`);
    if (isRunning(child)) return child;
    child = startProcess(entryUrl, environment);
    await receiveMessage(child).catch((error: unknown) => {
      throw new Error(`child process ${entryUrl} failed to start`, {cause: error});
    });
    return child;
  }

  async function runRequest(request: Request, {signal, timeoutMs}: RequestOptions): Promise<Response> {
    const readyChild = await getReadyChild();
    signal?.throwIfAborted();
    const killChild = (): void => void readyChild.kill('SIGKILL');
    const timer = timeoutMs === undefined ? undefined : setTimeout(killChild, timeoutMs);
    signal?.addEventListener('abort', killChild);
    try {
      readyChild.send(request, error => error && killChild());
      const message = await receiveMessage<Response>(readyChild);
      if (message.type === 'response') return message.response;
      // A handler that failed may have left work running, which must not reach the next request.
      killChild();
      throw message.type === 'error' ? message.error : new Error(`unexpected message type ${message.type}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', killChild);
    }
  }

  return {
    async waitUntilReady() {
      await enqueueTask(getReadyChild);
    },
    getProcessId: () => (isRunning(child) ? child.pid : undefined),
    sendRequest: (request, options = {}) =>
      rejectOnAbort(
        enqueueTask(() => runRequest(request, options)),
        options.signal,
      ),
    async close() {
      isClosed = true;
      if (child?.exitCode !== null || child.signalCode !== null) return;
      setReferenced(child, true);
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
