import { Fragment } from 'react';
import { FlowButton } from './FlowButton.jsx';
import { ListSheet } from './ListSheet.jsx';

export const MAX_PREVIEW_ROWS = 8;

/**
 * The first of `rows` under the viewfinder, so that a scan costs the same on a task of any size.
 * If there are more, a button opens `allRows` in a sheet.
 */
export function RowPreview({
  flow,
  rows,
  allRows = rows,
  maxRowCount = MAX_PREVIEW_ROWS,
  noun,
  renderRow,
}) {
  return (
    <>
      {rows.slice(0, maxRowCount).map(row => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {rows.length > maxRowCount && (
        <FlowButton
          variant="outline"
          label={`Show all ${allRows.length} ${noun}`}
          onPress={() => flow.openSheet('rows')}
        />
      )}
      {flow.sheet?.type === 'rows' && (
        <ListSheet
          title={`All ${noun}`}
          rows={allRows}
          renderRow={renderRow}
          onClose={flow.closeSheet}
        />
      )}
    </>
  );
}
