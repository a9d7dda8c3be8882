import { useIsWide } from '../hooks/useIsWide.js';
import { supervisorScreens } from '../screens/supervisor/screens.js';
import { SUPERVISOR_TABS } from './tabs.js';
import { WarehouseNavigator } from './WarehouseNavigator.jsx';

// A default export, as React.lazy requires.
export default function SupervisorNavigator() {
  const isWide = useIsWide();
  return (
    <WarehouseNavigator
      tabs={SUPERVISOR_TABS}
      roleScreens={supervisorScreens}
      hasSideRail={isWide}
    />
  );
}
