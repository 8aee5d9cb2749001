import {fork, type ChildProcess} from 'node:child_process';
import path from 'node:path';
import {Worker, type WorkerOptions} from 'node:worker_threads';

// Node 20 cannot load TypeScript, and neither a thread nor a Vitest child inherits a loader. So an entry point that
// is not compiled gets tsx explicitly.
const MODULE_EXTENSION = path.extname(import.meta.url);
const IS_COMPILED = MODULE_EXTENSION === '.js';

/** Appends the extension of the running code (.ts or .js) to `entryUrl`. */
function addExtension(entryUrl: URL): URL {
  return new URL(entryUrl.href + MODULE_EXTENSION);
}

/** `entryUrl` has no file extension. The child's standard output goes to the parent's standard error. */
export function startProcess(entryUrl: URL, environment: NodeJS.ProcessEnv = {}): ChildProcess {
  return fork(addExtension(entryUrl), {
    execArgv: IS_COMPILED ? [] : ['--import', import.meta.resolve('tsx')],
    env: {...process.env, ...environment},
    serialization: 'advanced',
    stdio: ['ignore', 2, 2, 'ipc'],
  });
}

/** `entryUrl` has no file extension. */
export function startThread(entryUrl: URL, options: WorkerOptions): Worker {
  const moduleUrl = addExtension(entryUrl);
  if (IS_COMPILED) return new Worker(moduleUrl, options);
  const script = `import(${JSON.stringify(import.meta.resolve('tsx/esm/api'))}).then(({register}) => {
    register();
    return import(${JSON.stringify(moduleUrl.href)});
  });`;
  return new Worker(script, {...options, eval: true, execArgv: []});
}
