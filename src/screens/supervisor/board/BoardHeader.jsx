import { formatCount } from '@shelfhand/domain/messages.js';
import Activity from 'lucide-react-native/icons/activity';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useWindowDimensions } from 'react-native';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { StatTile } from '../../../components/StatTile.jsx';
import { DEFAULT_FILTERS } from './BoardFilters.jsx';

// In a window lower than this, per unit of font scale, the tiles would leave no room for tasks.
const MIN_HEIGHT_FOR_TILES = 350;

const TILES = [
  { status: 'open', field: 'unassignedCount', label: 'Unassigned', icon: UserPlus, color: 'info' },
  {
    status: 'in_progress',
    field: 'inProgressCount',
    label: 'In progress',
    icon: Activity,
    color: 'putaway',
  },
  {
    status: 'attention',
    field: 'attentionCount',
    label: 'Needs you',
    icon: TriangleAlert,
    color: 'bad',
  },
];

function describeActiveOperators(summary) {
  if (!summary) {
    return 'The work on the floor';
  }
  const { workingOperatorCount } = summary;
  return workingOperatorCount > 0
    ? `${formatCount(workingOperatorCount, 'operator')} working`
    : 'Nobody is on a task';
}

/** Each tile filters the board by its state; pressing it again clears the filter. */
export function BoardHeader({ summary, filters, onChange }) {
  const { height, fontScale } = useWindowDimensions();
  const hasTiles = height / fontScale >= MIN_HEIGHT_FOR_TILES;
  return (
    <HomeHeader title="Task Board" subtitle={describeActiveOperators(summary)}>
      {hasTiles &&
        TILES.map(({ status, field, ...tile }) => (
          <StatTile
            key={status}
            {...tile}
            value={summary?.[field]}
            selected={filters.status === status}
            onPress={() =>
              onChange(filters.status === status ? DEFAULT_FILTERS : { ...DEFAULT_FILTERS, status })
            }
          />
        ))}
    </HomeHeader>
  );
}
