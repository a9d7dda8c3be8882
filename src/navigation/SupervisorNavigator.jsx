import { useIsWide } from '../hooks/useIsWide.js';
import { ConnectPhoneScreen } from '../screens/server-address/ConnectPhoneScreen.jsx';
import { auditScreens } from '../screens/supervisor/audit/screens.js';
import { boardScreens } from '../screens/supervisor/board/screens.js';
import { moreScreens } from '../screens/supervisor/more/screens.js';
import { transferScreens } from '../screens/supervisor/transfer/screens.js';
import { SUPERVISOR_TABS } from './tabs.js';
import { WarehouseNavigator } from './WarehouseNavigator.jsx';

const SUPERVISOR_SCREENS = {
  ...boardScreens,
  ...moreScreens,
  ...transferScreens,
  ...auditScreens,
  ConnectPhone: ConnectPhoneScreen,
};

// A default export, as React.lazy requires.
export default function SupervisorNavigator() {
  const isWide = useIsWide();
  return (
    <WarehouseNavigator
      tabs={SUPERVISOR_TABS}
      roleScreens={SUPERVISOR_SCREENS}
      hasSideRail={isWide}
    />
  );
}
