// The browser reads the object URL after the click returns, and Safari first asks the user.
const OBJECT_URL_LIFETIME_MS = 5 * 60_000;

function selectFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    const finishSelection = () => {
      input.remove();
      resolve(input.files[0]);
    };
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    // Safari on iOS fires no change event on a detached input.
    document.body.append(input);
    input.click();
  });
}

/** Resolves to `{name, size, readBlob()}`, or to null if the user cancels. */
async function pickSpreadsheet() {
  const file = await selectFile('.csv,.tsv,.txt,.xlsx,text/csv,text/comma-separated-values');
  if (!file) {
    return null;
  }
  // The copy keeps the previewed bytes if the file is saved again before the import.
  const readBlob = async () => new Blob([await file.arrayBuffer()]);
  return { name: file.name, size: file.size, readBlob };
}

/** Returns the axios options for a download. Pass its response data to saveDownload. */
function getDownloadConfig() {
  return { responseType: 'blob' };
}

/** Resolves to whether the file was saved. */
async function saveDownload(blob, { fileName }) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
  return true;
}

/** Always false, so the caller saves the file: a window opened after a request is a blocked pop-up. */
async function viewDownload() {
  return false;
}

export const files = { pickSpreadsheet, getDownloadConfig, saveDownload, viewDownload };
