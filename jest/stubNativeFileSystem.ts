// An in-memory replacement for @dr.pogodin/react-native-fs. Like its iOS implementation, it rejects
// a missing source and an existing destination.
export const files = new Map<string, Buffer>();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const downloadFile = jest.fn();

function getContents(path: string) {
  const contents = files.get(path);
  if (!contents) throw new Error(`ENOENT: ${path}`);
  return contents;
}

function findPaths(path: string) {
  return [...files.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
}

export async function mkdir() {}

export async function exists(path: string) {
  return findPaths(path).length > 0;
}

export async function stat(path: string) {
  return {size: getContents(path).length};
}

export async function read(path: string, length: number, position: number) {
  return getContents(path).toString('latin1', position, position + length);
}

export async function unlink(path: string) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  findPaths(path).forEach(filePath => files.delete(filePath));
}

export async function copyFile(sourcePath: string, destinationPath: string) {
  if (files.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
  files.set(destinationPath, getContents(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  await copyFile(sourcePath, destinationPath);
  files.delete(sourcePath);
}
