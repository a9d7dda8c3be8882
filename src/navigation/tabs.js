import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutList from 'lucide-react-native/icons/layout-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

// The first tab of each role is its home. `badgeKey` names a field of useBadgeCounts().
export const OPERATOR_TABS = [
  { name: 'MyTasks', label: 'My Tasks', icon: ListChecks },
  { name: 'Profile', label: 'Profile', icon: CircleUser },
];

export const SUPERVISOR_TABS = [
  { name: 'TaskBoard', label: 'Board', icon: LayoutList },
  { name: 'Orders', label: 'Orders', icon: FileText },
  { name: 'Counts', label: 'Counts', icon: ClipboardList, badgeKey: 'reviewCount' },
  { name: 'Discrepancies', label: 'Discrepancies', icon: TriangleAlert, badgeKey: 'openCount' },
  { name: 'More', label: 'More', icon: Menu },
];

export function isTabRoute(tabs, routeName) {
  return tabs.some(tab => tab.name === routeName);
}

/**
 * Extends the stack's router so that navigating to a tab first unwinds the stack: to that tab if
 * it is open, otherwise to the home tab. Back from any tab then leads home.
 */
export function extendRouterWithTabs(stackRouter, tabs) {
  return {
    getStateForAction(state, action, options) {
      if (action.type !== 'NAVIGATE' || !isTabRoute(tabs, action.payload.name)) {
        return stackRouter.getStateForAction(state, action, options);
      }
      const index = Math.max(
        0,
        state.routes.findIndex(route => route.name === action.payload.name),
      );
      const unwoundState = { ...state, index, routes: state.routes.slice(0, index + 1) };
      return stackRouter.getStateForAction(unwoundState, action, options);
    },
  };
}
