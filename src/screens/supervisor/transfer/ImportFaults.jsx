import { EmptyState } from '../../../components/EmptyState.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { RecordCard } from '../../../components/RecordCard.jsx';
import { Section } from '../../../components/Section.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatLargeCount } from './importKinds.js';
import { isRetryable } from './useImport.js';

const DECIMAL_MARKS = [
  { value: 'point', label: 'Decimal point', description: '1,250.5 · a comma groups thousands' },
  { value: 'comma', label: 'Decimal comma', description: '1.250,5 · a point groups thousands' },
];

function FaultCard({ fault: { row, column, cell, value, message } }) {
  return (
    <RecordCard
      title={column ? `Row ${row} · ${column}` : `Row ${row}`}
      subtitle={value && !message.includes(value) ? `“${value}”` : undefined}
      badge={cell && { label: `Cell ${cell}`, tone: 'bad' }}
    >
      <Text>{message}</Text>
    </RecordCard>
  );
}

export function ImportFaults({ error, onChooseDecimalMark }) {
  const { faults, faultCount } = error.details ?? {};
  if (!faults) {
    return (
      <EmptyState
        drawing={error.status === 0 ? 'offline' : 'error'}
        title={isRetryable(error) ? 'No answer yet' : 'Nothing was imported'}
        message={error.message}
      />
    );
  }
  const title = `${formatLargeCount(faultCount, 'fault')} to fix`;
  return (
    <>
      <Notice tone="bad" title={title}>
        Nothing was imported. Correct the file, then choose it again.
      </Notice>
      {faults.some(fault => fault.code === 'ambiguous_number') && (
        <MenuGroup title="How does this file write numbers?">
          {DECIMAL_MARKS.map(({ value, ...row }) => (
            <MenuRow key={value} {...row} onPress={() => onChooseDecimalMark(value)} />
          ))}
        </MenuGroup>
      )}
      <Section title={faults.length < faultCount ? `The first ${faults.length} faults` : 'Faults'}>
        {faults.map((fault, index) => (
          <FaultCard key={index} fault={fault} />
        ))}
      </Section>
    </>
  );
}
