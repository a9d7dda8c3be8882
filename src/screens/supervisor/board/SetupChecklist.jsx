import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { HomeHeader } from '../../../components/HomeHeader.jsx';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Row } from '../../../components/Row.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { Stack } from '../../../components/Stack.jsx';
import { Text } from '../../../components/Text.jsx';
import { sizes } from '../../../theme/index.js';

function listSetupSteps(setup) {
  return [
    {
      label: 'Add locations',
      description: 'One for staging deliveries, and your storage shelves. Print their labels.',
      icon: MapPin,
      isDone: setup.hasStagingLocation && setup.hasStorageLocation,
      route: ['MasterData', { tab: 'locations' }],
    },
    {
      label: 'Add items',
      description: 'Each with its SKU, barcode and unit.',
      icon: Package,
      isDone: setup.hasItems,
      route: ['MasterData', { tab: 'items' }],
    },
    {
      label: 'Add operators',
      description: 'They sign in with their e-mail address.',
      icon: Users,
      isDone: setup.hasOperators,
      route: ['MasterData', { tab: 'users' }],
    },
    {
      label: 'Add a courier',
      description: 'Whoever collects your parcels.',
      icon: Truck,
      isDone: setup.hasCouriers,
      route: ['MasterData', { tab: 'couriers' }],
    },
    {
      label: setup.hasOrders ? 'Release an order' : 'Create and release an order',
      description: 'Its task appears here and on the operator’s phone.',
      icon: FileText,
      isDone: false,
      route: ['Orders', { kind: 'purchase' }],
    },
  ];
}

/** Stands in for the board until the warehouse has had its first task. */
export function SetupChecklist({ setup }) {
  const navigation = useNavigation();
  const steps = listSetupSteps(setup);
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <Screen
      width="full"
      header={<HomeHeader title="Task Board" subtitle="No tasks yet" />}
      contentStyle={styles.content}
    >
      <Stack gap="sm">
        <Row wrap justify="space-between">
          <Text role="heading" variant="title">
            Set up your warehouse
          </Text>
          <Text variant="label">{`${doneCount} of ${steps.length} done`}</Text>
        </Row>
        <ProgressBar label="Set-up" value={doneCount} total={steps.length} />
      </Stack>
      <MenuGroup>
        {steps.map(({ label, description, icon, isDone, route }) => (
          <MenuRow
            key={label}
            label={label}
            description={isDone ? 'Done' : description}
            icon={isDone ? Check : icon}
            tone={isDone ? 'good' : 'info'}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon={FileUp}
          label="Import from a spreadsheet"
          description="Locations, items, opening stock and orders, from CSV or Excel."
          onPress={() => navigation.navigate('Import')}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.column },
});
