import {startThread} from './launch.ts';
import type {ChildMessage} from './messages.ts';
import type {WatchdogOptions} from './watchdogThread.ts';

/**
 * The child's side of createProcessClient. The process ends when its parent ends or its resident memory exceeds
 * maxResidentBytes.
 */
export function serveRequests<Request, Response>(
  handleRequest: (request: Request) => Promise<Response>,
  maxResidentBytes: number,
): void {
  const sendMessage = (message: ChildMessage<Response>): void => void process.send?.(message);
  const workerData: WatchdogOptions = {parentPid: process.ppid, maxResidentBytes};
  startThread(new URL('./watchdogThread', import.meta.url), {workerData}).unref();

  const terminate = (): void => void process.kill(process.pid, 'SIGKILL');
  if (!process.connected) terminate();
  process.on('disconnect', terminate);
  // A terminal or a service manager signals the whole process group. The parent decides when the child stops, so
  // that a graceful shutdown can finish the current request.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

  process.on('message', request => {
    void handleRequest(request as Request).then(
      response => sendMessage({type: 'response', response}),
      (error: Error) => sendMessage({type: 'error', error}),
    );
  });
  sendMessage({type: 'ready'});
}
