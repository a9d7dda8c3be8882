import { pick, saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import { files } from '../../../native/files.js';
import { createApiClient } from '../../../src/api/client.js';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' } },
  config: jest.fn(),
}));

const FILE = { fileName: 'labels.pdf', mimeType: 'application/pdf' };
const URI = 'file:///cache/labels.pdf';

function mockResponse(status, contentType, text) {
  return jest.fn().mockResolvedValue({
    info: () => ({ status, headers: { 'Content-Type': contentType } }),
    readFile: async () => text,
  });
}

function downloadWith(fetch) {
  BlobUtil.config.mockReturnValue({ fetch });
  const api = createApiClient({
    getRequestContext: () => ({
      baseURL: 'https://wms.example',
      headers: { Authorization: 'Bearer token' },
    }),
    onSuccess: () => {},
    onFailure: () => {},
  });
  return api.post('/labels/items', { paper: 'a4' }, files.getDownloadConfig(FILE));
}

test('a download carries the session and the body, and yields a file URI', async () => {
  const fetch = mockResponse(200, 'application/pdf');
  expect((await downloadWith(fetch)).data).toBe(URI);
  expect(fetch).toHaveBeenCalledWith(
    'POST',
    'https://wms.example/labels/items',
    expect.objectContaining({ Authorization: 'Bearer token', 'Content-Type': 'application/json' }),
    '{"paper":"a4"}',
  );
});

test("a refused download rejects with the server's message", async () => {
  const body = JSON.stringify({ error: { code: 'forbidden', message: 'Not your task.' } });
  await expect(downloadWith(mockResponse(403, 'application/json', body))).rejects.toMatchObject({
    status: 403,
    message: 'Not your task.',
  });
});

test('a network failure rejects as unreachable', async () => {
  const fetch = jest.fn().mockRejectedValue(new Error('Download interrupted.'));
  await expect(downloadWith(fetch)).rejects.toMatchObject({ code: 'unreachable' });
});

test("a captive portal's page is not taken for the file", async () => {
  await expect(downloadWith(mockResponse(200, 'text/html'))).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('dismissing the picker yields no file', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pickSpreadsheet()).toBeNull();
});

test('a device without a PDF viewer reports the file as not viewed', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  expect(await files.viewDownload(URI, FILE)).toBe(false);
});

test('a failed write to the chosen destination rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);
  await expect(files.saveDownload(URI, FILE)).rejects.toThrow('No space left');
});
