import {downloadFile, files} from '../../../jest/stubNativeFileSystem';
import {fileStore} from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/stubNativeFileSystem'));

const pickedFile = {
  uri: 'file:///caches/M%C3%A4rz%201.pdf',
  name: 'März 1.pdf',
  mimeType: 'application/pdf',
  byteCount: 3,
};
const request = {url: 'https://api.pricelark.example/page', headers: {}, fileName: 'page.jpg'};

function stubDownload(getResult) {
  downloadFile.mockImplementation(({toFile}) => {
    files.set(toFile, Buffer.from('body'));
    return {promise: getResult()};
  });
}

beforeEach(() => {
  files.clear();
  files.set('/caches/März 1.pdf', Buffer.from('pdf'));
  stubDownload(async () => ({statusCode: 200}));
});

it('stores a file with a percent-encoded URI under a relative path', async () => {
  const {relativePath} = await fileStore.storeFile(pickedFile);

  expect(files.get(`/documents/${relativePath}`)?.toString()).toBe('pdf');
});

it('appends a stored file as a React Native multipart part', async () => {
  const file = await fileStore.storeFile(pickedFile);
  const formData = {append: jest.fn()};

  await fileStore.appendToFormData(formData, 'pages', file);

  const uri = `file:///documents/${file.relativePath}`;
  expect(formData.append).toHaveBeenCalledWith('pages', {uri, name: 'März 1.pdf', type: 'application/pdf'});
});

it('rejects appending a file that was deleted', async () => {
  const file = await fileStore.storeFile(pickedFile);
  await fileStore.deleteFile(file);

  await expect(fileStore.appendToFormData(new FormData(), 'pages', file)).rejects.toThrow(
    'No file is stored',
  );
});

it('resolves when deleting a file that does not exist', async () => {
  await expect(fileStore.deleteFile({...pickedFile, relativePath: 'pages/1.pdf'})).resolves.toBeUndefined();
});

it('finds a completed download', async () => {
  const uri = await fileStore.downloadFile(request);

  expect(await fileStore.findDownloadedFile('page.jpg')).toBe(uri);
});

it('replaces an earlier download of the same name', async () => {
  files.set('/caches/downloads/page.jpg', Buffer.from('stale'));

  await fileStore.downloadFile(request);

  expect(files.get('/caches/downloads/page.jpg')?.toString()).toBe('body');
});

it('keeps a fileName with slashes inside the downloads directory', async () => {
  const uri = await fileStore.downloadFile({...request, fileName: '../INV/12.pdf'});

  expect(uri).toBe('file:///caches/downloads/_._INV_12.pdf');
});

it.each([
  ['status 404', async () => ({statusCode: 404})],
  ['a lost connection', () => Promise.reject(new Error('Connection reset'))],
])('leaves no file after %s', async (_cause, getResult) => {
  files.clear();
  stubDownload(getResult);

  await expect(fileStore.downloadFile(request)).rejects.toThrow();

  expect([...files.keys()]).toEqual([]);
});

it('finds no download after clearDownloads', async () => {
  await fileStore.downloadFile(request);

  await fileStore.clearDownloads();

  expect(await fileStore.findDownloadedFile('page.jpg')).toBeNull();
});
