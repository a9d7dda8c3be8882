import { errorCodes, pick, saveDocuments, types } from '@react-native-documents/picker';
import { errorCodes as viewerErrorCodes, viewDocument } from '@react-native-documents/viewer';
import axios, { AxiosError, AxiosHeaders } from 'axios';
import BlobUtil from 'react-native-blob-util';

// Android reports a CSV file that was mailed from Windows as `types.xls`.
const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xlsx, types.xls];

/** Resolves to null if the user dismisses the system dialog behind `promise`. */
async function allowCancellation(promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Resolves to `{name, size, readBlob()}`, or to null if the user cancels. */
async function pickSpreadsheet() {
  const documents = await allowCancellation(pick({ type: SPREADSHEET_TYPES }));
  if (!documents) {
    return null;
  }
  const [{ name, size, uri }] = documents;
  // axios refuses Android's content:// scheme; fetch reads it into a Blob held in native memory.
  const readBlob = async () => (await fetch(uri)).blob();
  return { name, size, readBlob };
}

/** An axios adapter that streams the response to `path`, outside the JavaScript heap. */
async function downloadToPath(config, path) {
  const download = await BlobUtil.config({ path, timeout: config.timeout })
    .fetch(config.method.toUpperCase(), axios.getUri(config), config.headers.toJSON(), config.data)
    .catch(error => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });
  const { status, headers } = download.info();
  const contentType = AxiosHeaders.from(headers).getContentType();
  const response = { status, config, headers: { 'content-type': contentType } };
  if (config.validateStatus(status)) {
    return { ...response, data: encodeURI(`file://${path}`) };
  }
  const errorResponse = { ...response, data: await download.readFile('utf8') };
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
}

/** Returns the axios options for a download. Pass its response data to saveDownload. */
function getDownloadConfig({ fileName }) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  return { responseType: 'blob', adapter: config => downloadToPath(config, path) };
}

/** Shows the system's "Save as" dialog. Resolves to whether the file was saved. */
async function saveDownload(uri, { fileName, mimeType }) {
  const options = { sourceUris: [uri], fileName, mimeType, copy: true };
  const documents = await allowCancellation(saveDocuments(options));
  if (documents?.[0].error) {
    throw new Error(documents[0].error);
  }
  return documents !== null;
}

/** Opens the system's viewer, which prints and shares. Resolves to false if there is none. */
async function viewDownload(uri, { fileName, mimeType }) {
  try {
    await viewDocument({ uri, mimeType, headerTitle: fileName });
    return true;
  } catch (error) {
    if (error.code === viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
      return false;
    }
    throw error;
  }
}

export const files = { pickSpreadsheet, getDownloadConfig, saveDownload, viewDownload };
