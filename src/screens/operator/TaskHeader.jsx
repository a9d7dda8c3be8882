import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { IconButton } from '../../components/IconButton.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { OfflineBanner } from '../../components/sync/OfflineBanner.jsx';
import { SyncIndicator } from '../../components/sync/SyncIndicator.jsx';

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
export const TaskHeader = memo(function TaskHeader({ onReportProblem, ...headerProps }) {
  return (
    <>
      <PageHeader {...headerProps} actions={<HeaderActions onReportProblem={onReportProblem} />} />
      <OfflineBanner />
    </>
  );
});
