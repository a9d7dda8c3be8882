import { formatQuantity } from '@shelfhand/domain/quantities.js';
import { Divider } from '../../../components/Divider.jsx';
import { LabelValue } from '../../../components/LabelValue.jsx';
import { FigureCard } from '../common/FigureCard.jsx';
import { formatSku, formatVariance, joinParts } from '../common/text.js';
import { getVarianceBadge, getVarianceFigure } from '../common/variance.js';

function EarlierFigure({ round, line }) {
  const earlierLine = round.lines.find(
    ({ itemId, locationId }) => itemId === line.itemId && locationId === line.locationId,
  );
  return (
    <LabelValue
      inline
      label={joinParts(`Round ${round.round}`, round.assigneeName)}
      value={
        earlierLine
          ? `${formatQuantity(earlierLine.countedQty)} (${formatVariance(earlierLine.variance)})`
          : 'Not found'
      }
    />
  );
}

export function CountLineCard({ line, earlierRounds }) {
  const isCounted = line.countedQty !== null;
  return (
    <FigureCard
      title={line.name}
      subtitle={joinParts(line.locationCode, formatSku(line))}
      badge={isCounted && getVarianceBadge(line.variance, 'Matches')}
      figures={[
        { label: 'System', value: formatQuantity(line.systemQty) },
        { label: 'Counted', value: isCounted ? formatQuantity(line.countedQty) : '–' },
        getVarianceFigure(line.variance),
      ]}
    >
      {earlierRounds.length > 0 && <Divider />}
      {earlierRounds.map(round => (
        <EarlierFigure key={round.round} round={round} line={line} />
      ))}
    </FigureCard>
  );
}
