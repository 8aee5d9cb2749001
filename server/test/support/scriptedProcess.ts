import {serveRequests} from '../../src/extraction/isolation/serveRequests.ts';

const MAX_RESIDENT_BYTES = 400 * 2 ** 20;

serveRequests(async command => {
  if (command === 'throw') throw new RangeError('scripted failure');
  if (command === 'crash') process.kill(process.pid, 'SIGKILL');
  const allocations = command === 'allocate' ? [Buffer.alloc(MAX_RESIDENT_BYTES, 1)] : [];
  while (command === 'hang' || allocations.length > 0)
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return command;
}, MAX_RESIDENT_BYTES);
