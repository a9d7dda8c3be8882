import { isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { MAX_PREVIEW_ROWS, RowPreview } from '../frame/RowPreview.jsx';
import { LineRow } from './LineRow.jsx';

function sortOpenFirst(lines) {
  return [...lines.filter(isOpenLine), ...lines.filter(line => !isOpenLine(line))];
}

/**
 * The lines beside `activeLine`, open ones first. With `keepOrder` they stay in place as long as
 * all are shown. Other props go to LineRow.
 */
export function OtherLines({
  flow,
  lines = flow.task.lines,
  activeLine,
  keepOrder = false,
  ...rowProps
}) {
  const otherLines = lines.filter(line => line !== activeLine);
  return (
    <RowPreview
      flow={flow}
      noun="lines"
      rows={
        keepOrder && otherLines.length <= MAX_PREVIEW_ROWS ? otherLines : sortOpenFirst(otherLines)
      }
      allRows={lines}
      renderRow={line => <LineRow task={flow.task} line={line} {...rowProps} />}
    />
  );
}
