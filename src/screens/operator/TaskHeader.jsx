import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { OfflineBanner } from '../../components/sync/OfflineBanner.jsx';
import { SyncIndicator } from '../../components/sync/SyncIndicator.jsx';
import { sizes } from '../../theme/index.js';

const BUTTON_COUNT = 3;
const TITLE_CHARACTER_WIDTH = 11;

const HeaderActions = memo(function HeaderActions({ onReportProblem }) {
  return (
    <>
      <SyncIndicator />
      {onReportProblem && (
        <IconButton
          large
          icon={Flag}
          label="Report a problem"
          color="onHeader"
          onPress={onReportProblem}
        />
      )}
    </>
  );
});

/** The header of every task screen: PageHeader with the sync state and the offline banner. */
export const TaskHeader = memo(function TaskHeader({ title, onReportProblem, ...headerProps }) {
  const { width, fontScale } = useWindowDimensions();
  // A title that does not fit would otherwise wrap at the hyphen inside the reference.
  const isStacked =
    title.length * TITLE_CHARACTER_WIDTH * fontScale > width - BUTTON_COUNT * sizes.flowTouch;
  return (
    <>
      <PageHeader
        {...headerProps}
        title={isStacked ? title.replace(' · ', '\n') : title}
        actions={<HeaderActions onReportProblem={onReportProblem} />}
      />
      <OfflineBanner />
    </>
  );
});
