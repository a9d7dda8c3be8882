import { StyleSheet } from 'react-native';
import { List } from '../../../components/List.jsx';
import { PageHeader } from '../../../components/PageHeader.jsx';
import { ResourceView } from '../../../components/ResourceView.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Tabs } from '../../../components/Tabs.jsx';
import { spacing } from '../../../theme/index.js';

/** Renders `children(record)`, a whole screen, once `resource` has loaded. */
export function RecordLoader({ resource, title, children }) {
  if (resource.data) {
    return children(resource.data);
  }
  return (
    <Screen width="page" header={<PageHeader title={title} />}>
      <ResourceView resource={resource} />
    </Screen>
  );
}

/** The page of one record: `children` above a list of its rows, with its actions in `footer`. */
export function RecordScreen({
  resource,
  title,
  bandLeft,
  bandRight,
  actions,
  footer,
  listFooter,
  children,
  ...listProps
}) {
  const header = (
    <PageHeader title={title} bandLeft={bandLeft} bandRight={bandRight} actions={actions} />
  );
  const { source } = listProps;
  return (
    <Screen scroll={false} width="page" header={header} footer={footer}>
      <List
        header={children}
        footer={listFooter}
        error={resource.error ?? source?.error}
        isRefreshing={resource.isRefreshing}
        onRefresh={() => Promise.all([resource.refetch(), source?.refetch()])}
        {...listProps}
      />
    </Screen>
  );
}

/** Tabs that choose which rows a RecordScreen lists. */
export function RecordTabs(props) {
  return <Tabs {...props} style={styles.tabs} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg },
});
