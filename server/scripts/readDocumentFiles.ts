import {readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';

/** npm runs a script in the package's directory, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** A document is a file, or a directory whose files, in name order (page-2 before page-10), are its pages. */
export async function readDocumentFiles(documentPath: string): Promise<Uint8Array[]> {
  if (!(await stat(documentPath)).isDirectory()) return [await readFile(documentPath)];
  const names = (await readdir(documentPath, {withFileTypes: true}))
    .filter(entry => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => entry.name)
    .sort(new Intl.Collator('en', {numeric: true}).compare);
  return Promise.all(names.map(name => readFile(path.join(documentPath, name))));
}
