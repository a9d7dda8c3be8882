import { formatCount } from '@shelfhand/domain/messages.js';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useEffect, useState } from 'react';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { useApiClient } from '../../../hooks/useApiClient.js';
import { joinParts } from '../common/text.js';
import { getCountLineKey } from './countText.js';
import { HeldPicksNotice } from './HeldPicksNotice.jsx';

const COLLAPSED_LINE_COUNT = 4;

/** Asks the server what a count of this scope would freeze. Returns `{preview, error}`. */
export function useFreezePreview(itemIds, locationIds) {
  const api = useApiClient();
  const [result, setResult] = useState({});
  useEffect(() => {
    let isCurrent = true;
    if (itemIds.length + locationIds.length === 0) {
      setResult({});
    } else {
      api.post('/counts/preview', { itemIds, locationIds }).then(
        response => isCurrent && setResult({ preview: response.data }),
        error => isCurrent && setResult({ error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, itemIds, locationIds]);
  return result;
}

function FrozenLines({ preview }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = isExpanded ? preview.lines : preview.lines.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = preview.lineCount - lines.length;
  const canExpand = lines.length < preview.lines.length;
  return (
    <Notice
      icon={Snowflake}
      title={`Freezes ${formatCount(preview.lineCount, 'line')} at ${formatCount(preview.locationCount, 'location')}`}
      action={canExpand && { label: 'Show more', onPress: () => setIsExpanded(true) }}
    >
      {lines.map(line => (
        <Text key={getCountLineKey(line)} variant="secondary" color="info">
          {joinParts(line.locationCode, line.name)}
        </Text>
      ))}
      {hiddenCount > 0 && <Text variant="secondary" color="info">{`and ${hiddenCount} more`}</Text>}
    </Notice>
  );
}

export function FreezePreview({ preview, error }) {
  const problem = error?.message ?? preview?.blocker;
  if (problem) {
    return <Notice tone="bad">{problem}</Notice>;
  }
  if (!preview) {
    return (
      <Notice tone="neutral" icon={Snowflake}>
        Choose locations, items or both. You will see here what the count freezes.
      </Notice>
    );
  }
  return (
    <>
      <FrozenLines preview={preview} />
      <HeldPicksNotice heldPicks={preview.heldPicks} />
    </>
  );
}
