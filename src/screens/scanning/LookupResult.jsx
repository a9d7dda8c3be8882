import { getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useMemo } from 'react';
import { Notice } from '../../components/Notice.jsx';
import { useVerdictFeedback } from '../../components/scanning/useVerdictFeedback.js';
import { VerdictBanner } from '../../components/scanning/VerdictBanner.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { Stack } from '../../components/Stack.jsx';
import { createUnknownVerdict } from '../../scanning/verdicts.js';
import { CodeCard } from './CodeCard.jsx';
import { OrderState } from './OrderState.jsx';
import { StockRows } from './StockRows.jsx';
import { useLookup } from './useLookup.js';

const MAX_QUOTED_LENGTH = 40;

function UnknownCode({ code }) {
  const verdict = useMemo(() => {
    const text = getScanText(code);
    const subject = text && text.length <= MAX_QUOTED_LENGTH ? `the code ${text}` : 'that code';
    return { ...createUnknownVerdict(), hint: `Nothing in this warehouse has ${subject}.` };
  }, [code]);
  return <VerdictBanner verdict={verdict} />;
}

function FailureNotice({ error, hasAnswer, onRetry }) {
  const isOffline = error.status === 0;
  const offlineMessage = hasAnswer
    ? 'No connection, so this is only what the phone knows.'
    : 'No connection, and this phone does not know that code.';
  return (
    <Notice
      tone="warning"
      icon={isOffline ? WifiOff : undefined}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    >
      {isOffline ? offlineMessage : error.message}
    </Notice>
  );
}

export function LookupResult({ code, onLookUp }) {
  const { answer, error, isLoading, refetch } = useLookup(code);
  const playFeedback = useVerdictFeedback();
  const result = answer?.result;

  useEffect(() => {
    if (result) {
      playFeedback({ result });
    }
  }, [result, playFeedback]);

  if (result === 'unknown') {
    return <UnknownCode code={code} />;
  }
  return (
    <Stack testID="lookup-result" aria-live="polite">
      {answer && answer.kind !== 'order' && <CodeCard answer={answer} />}
      {error && <FailureNotice error={error} hasAnswer={Boolean(answer)} onRetry={refetch} />}
      {answer?.stock && <StockRows answer={answer} onLookUp={onLookUp} />}
      {answer && <OrderState answer={answer} />}
      {isLoading && <Spinner />}
    </Stack>
  );
}
