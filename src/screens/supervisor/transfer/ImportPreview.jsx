import { Card } from '../../../components/Card.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Section } from '../../../components/Section.jsx';
import { Text } from '../../../components/Text.jsx';
import { FigureRow } from '../common/FigureRow.jsx';
import { formatNumber } from './importKinds.js';

const ACTION_BADGES = {
  create: { label: 'New', tone: 'good' },
  update: { label: 'Update', tone: 'warning' },
  none: { label: 'No change', tone: 'neutral' },
};

export function ImportTotals({ answer }) {
  const totals = [
    ['New', answer.createdCount],
    ['Updated', answer.updatedCount],
    ['Unchanged', answer.unchangedCount],
  ];
  return (
    <Card>
      <FigureRow
        figures={totals.map(([label, count]) => ({ label, value: formatNumber(count) }))}
      />
    </Card>
  );
}

export function ImportPreview({ answer, subject }) {
  const { createdCount, updatedCount, unchangedCount, preview, ignoredColumns, sheetName } = answer;
  const hiddenCount = createdCount + updatedCount + unchangedCount - preview.length;
  return (
    <>
      {createdCount + updatedCount > 0 ? (
        <Notice role="status" tone="good" title={`Ready to import ${subject}`}>
          No faults found. Nothing is saved yet.
        </Notice>
      ) : (
        <Notice role="status" title="Nothing to import">
          Everything in this file is already here.
        </Notice>
      )}
      <ImportTotals answer={answer} />
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" title="Columns left out">
          {ignoredColumns.join(', ')}
        </Notice>
      )}
      <Section title={sheetName ? `Preview of the sheet “${sheetName}”` : 'Preview'}>
        {preview.map(({ row, action, title, details, replaced }) => (
          <RecordCard
            key={row}
            title={title}
            subtitle={[`Row ${row}`, ...details].join(' · ')}
            badge={ACTION_BADGES[action]}
          >
            {replaced?.length > 0 && (
              <Text variant="secondary" color="warning">
                Was: {replaced.join(' · ')}
              </Text>
            )}
          </RecordCard>
        ))}
        {hiddenCount > 0 && (
          <Text variant="secondary" align="center">
            and {formatNumber(hiddenCount)} more
          </Text>
        )}
      </Section>
    </>
  );
}
