import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { OfflineBanner } from '../../components/sync/OfflineBanner.jsx';
import { SyncIndicator } from '../../components/sync/SyncIndicator.jsx';

const MIN_ONE_LINE_WIDTH = 360;

const HeaderActions = memo(function HeaderActions({ onReportProblem }) {
  return (
    <>
      <SyncIndicator />
      {onReportProblem && (
        <IconButton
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
  const { width } = useWindowDimensions();
  // Beside two actions a narrow header would otherwise wrap at the hyphen inside the reference.
  const isStacked = Boolean(onReportProblem) && width < MIN_ONE_LINE_WIDTH;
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
