import { TASK_STATUS_LABELS, TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { StyleSheet } from 'react-native';
import { FilterBar } from '../../../components/FilterBar.jsx';
import { FilterChip } from '../../../components/FilterChip.jsx';
import { TASK_TYPE_ICONS } from '../../../components/TaskTypeIcon.jsx';
import { useResource } from '../../../hooks/useResource.js';
import { spacing } from '../../../theme/index.js';
import { listFilterOptions } from '../common/options.js';
import { describeWorkload } from './taskText.js';

export const DEFAULT_FILTERS = { type: null, status: 'active', assignee: null };

const TYPE_OPTIONS = listFilterOptions('All types', TASK_TYPE_LABELS).map(option => ({
  ...option,
  icon: TASK_TYPE_ICONS[option.value] ?? LayoutList,
  tone: option.value ?? 'neutral',
}));

const STATE_OPTIONS = Object.entries({
  active: 'Active',
  attention: 'Needs you',
  ...TASK_STATUS_LABELS,
})
  .map(([value, label]) => ({ value, label }))
  .concat({ value: null, label: 'Any state' });

export function BoardFilters({ filters, onChange }) {
  const people = useResource('/workloads').data?.data ?? [];
  const assigneeOptions = [
    { value: null, label: 'Anyone' },
    ...people.map(person => ({
      value: person.id,
      label: person.displayName,
      description: describeWorkload(person),
    })),
  ];
  return (
    <FilterBar style={styles.bar}>
      <FilterChip
        label="Type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={type => onChange({ ...filters, type })}
      />
      <FilterChip
        label="State"
        options={STATE_OPTIONS}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
      <FilterChip
        label="Assignee"
        options={assigneeOptions}
        value={filters.assignee}
        onChange={assignee => onChange({ ...filters, assignee })}
      />
    </FilterBar>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's padding, so that the chips scroll from edge to edge.
  bar: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
});
