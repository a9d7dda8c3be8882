import { getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import { GROUP_SEPARATOR } from '@shelfhand/domain/barcodes/gs1.js';
import { resolveCode } from '@shelfhand/domain/barcodes/resolveCode.js';
import { describeCodeOwner } from '@shelfhand/domain/codeEntries.js';
import { formatCount } from '@shelfhand/domain/messages.js';
import { SCAN_SOURCE_LABELS } from '@shelfhand/domain/vocabulary.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MenuRow } from '../../components/MenuRow.jsx';
import { ScanInput } from '../../components/scanning/ScanInput.jsx';
import { Stack } from '../../components/Stack.jsx';
import { Text } from '../../components/Text.jsx';
import { useFindCode } from '../../hooks/useFindCode.js';
import { createUnknownVerdict } from '../../scanning/verdicts.js';

const MAX_READ_COUNT = 5;

function formatRawScan(code) {
  return getScanText(code) ? code.split(GROUP_SEPARATOR).join('<GS>') : 'Unreadable data';
}

function describeRead({ code, source, verdict }) {
  return `${verdict.message}\n${SCAN_SOURCE_LABELS[source]} · ${formatCount(code.length, 'character')}`;
}

/** Shows exactly what the last scans delivered and what they mean. Nothing is recorded. */
export function TestPad() {
  const findCode = useFindCode();
  const [reads, setReads] = useState([]);

  function handleScan(scan) {
    const entry = resolveCode(scan.code, findCode);
    const verdict = entry
      ? { result: 'ok', message: `That is ${describeCodeOwner(entry)}.` }
      : createUnknownVerdict();
    setReads(earlierReads => {
      const number = (earlierReads[0]?.number ?? 0) + 1;
      return [{ ...scan, verdict, number }, ...earlierReads].slice(0, MAX_READ_COUNT);
    });
    return verdict;
  }

  return (
    <>
      <ScanInput onScan={handleScan} verdict={reads[0]?.verdict} style={styles.scanInput} />
      {reads.length === 0 && (
        <Text color="muted" align="center">
          Scan any label to see exactly what was read. Nothing is recorded.
        </Text>
      )}
      <Stack gap="xs" aria-live="polite">
        {reads.map(read => (
          <MenuRow
            key={read.number}
            testID="test-pad-read"
            icon={read.verdict.result === 'ok' ? CircleCheck : OctagonX}
            tone={read.verdict.result === 'ok' ? 'good' : 'bad'}
            label={formatRawScan(read.code)}
            description={describeRead(read)}
            value={`#${read.number}`}
            style={styles.read}
          />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  scanInput: { height: 160 },
  read: { paddingHorizontal: 0 },
});
