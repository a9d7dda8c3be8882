import { randomUUID } from 'node:crypto';
import writeExcelFile from 'write-excel-file/node';

/** Sends `file` (bytes, text, or an array of lines) to an import and returns `{status, body}`. */
export function requestImport(person, kind, file, query) {
  const params = new URLSearchParams({ uuid: randomUUID(), ...query });
  const content = Array.isArray(file) ? file.join('\n') : file;
  return person.request('POST', `/imports/${kind}?${params}`, content);
}

/** Like requestImport, but returns the body and throws unless the import succeeds. */
export async function importFile(person, kind, file, query) {
  const { status, body } = await requestImport(person, kind, file, query);
  if (status !== 200) {
    throw new Error(`POST /imports/${kind} returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Builds an XLSX file from an object that maps each sheet's name to its rows. */
export function createWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

/** Imports MUG (each), BEANS (kg), the staging location DOCK and the shelves. */
export async function importCatalogue(supervisor) {
  await importFile(supervisor, 'items', [
    'sku,name,unit,barcode,packBarcode,packQty',
    'MUG,Stoneware mug,each,4006381333931,MUG-CASE,12',
    'BEANS,Espresso beans,kg',
  ]);
  await importFile(supervisor, 'locations', [
    'code,zone',
    'DOCK,staging',
    'A-01,storage',
    'A-02,storage',
  ]);
}
