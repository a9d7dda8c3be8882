import readExcelFile from 'read-excel-file/universal';
import { HttpError } from '../../http/errors.js';
import { createFileError } from './fileErrors.js';
import { compareHeaders, findHeader, normaliseHeading } from './header.js';
import { createTableBuilder } from './table.js';
import { prepareArchive } from './workbookArchive.js';

async function readSheets(bytes) {
  try {
    return await readExcelFile(prepareArchive(bytes));
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : createFileError(
          'The file is damaged or is not an Excel workbook. Save it as .xlsx or CSV.',
        );
  }
}

/** Picks the only sheet that has the required columns or, of several, the one named for `kind`. */
function chooseSheet(sheets, kind) {
  const candidates = sheets
    .map(({ sheet, data }) => ({ name: sheet, data, header: findHeader(data, kind.columns) }))
    .sort((left, right) => compareHeaders(left.header, right.header));
  const matches = candidates.filter(
    ({ header, data }) => header.missingColumns.length === 0 && data.length > header.rowIndex + 1,
  );
  if (matches.length <= 1) {
    return matches[0] ?? candidates[0];
  }
  const named = matches.find(({ name }) => normaliseHeading(name) === normaliseHeading(kind.label));
  if (!named) {
    throw createFileError(
      `The sheets “${matches[0].name}” and “${matches[1].name}” both have these columns. Rename the one to import “${kind.label}”.`,
    );
  }
  return named;
}

export async function readWorkbook(bytes, kind) {
  const sheet = chooseSheet(await readSheets(bytes), kind);
  if (!sheet) {
    throw createFileError('The workbook has no sheets.');
  }
  const builder = createTableBuilder(sheet.header, kind.columns);
  sheet.data.forEach((cells, rowIndex) => builder.addRow(cells, rowIndex));
  return { ...builder.buildTable(), sheetName: sheet.name };
}
