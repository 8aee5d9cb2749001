import {writeSync} from 'node:fs';
import {workerData} from 'node:worker_threads';

export interface WatchdogOptions {
  parentPid: number;
  maxResidentBytes: number;
}

const POLL_INTERVAL_MS = 100;
const {parentPid, maxResidentBytes}: WatchdogOptions = workerData;

// This runs in its own thread because the main thread can be blocked in native code or in an endless loop.
setInterval(() => {
  const residentBytes = process.memoryUsage.rss();
  if (residentBytes > maxResidentBytes) {
    writeSync(
      2,
      `residentBytes ${residentBytes} of process ${process.pid} exceeds maxResidentBytes ${maxResidentBytes}\n`,
    );
  }
  if (residentBytes > maxResidentBytes || process.ppid !== parentPid) process.kill(process.pid, 'SIGKILL');
}, POLL_INTERVAL_MS);
