import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageX from 'lucide-react-native/icons/package-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import { MenuGroup } from '../../../components/MenuGroup.jsx';
import { MenuRow } from '../../../components/MenuRow.jsx';
import { FollowUpTaskSheet } from '../board/FollowUpTaskSheet.jsx';
import { CommandDialog } from '../common/CommandDialog.jsx';
import { formatDiscrepancyGoods } from './discrepancyText.js';
import { ResolveSheet } from './ResolveSheet.jsx';
import { WriteOffSheet } from './WriteOffSheet.jsx';

const REMEDIES = {
  'pick-rest': {
    label: 'Pick the rest',
    description: 'From another location. Packing waits for it.',
    icon: ShoppingBasket,
    tone: 'pick',
  },
  count: {
    label: 'Count this location',
    description: 'A blind count, to correct the stock.',
    icon: ClipboardList,
    tone: 'count',
  },
  'write-off': {
    label: 'Write off',
    description: 'Then pick it again, or ship short.',
    icon: PackageX,
    tone: 'pack',
  },
  'accept-handover': {
    label: 'Accept the handover',
    description: 'The parcels have left with the courier.',
    icon: Truck,
    tone: 'handover',
  },
};

/** The remedies that the server offers for a discrepancy. */
export function RemedyMenu({ remedies, onChoose }) {
  if (remedies.length === 0) {
    return null;
  }
  return (
    <MenuGroup>
      {remedies.map(remedy => (
        <MenuRow key={remedy} {...REMEDIES[remedy]} onPress={() => onChoose(remedy)} />
      ))}
    </MenuGroup>
  );
}

export function RemedyDialog({ name, discrepancy, onClose }) {
  const path = `/discrepancies/${discrepancy.id}/${name}`;
  switch (name) {
    case 'resolve':
      return <ResolveSheet discrepancy={discrepancy} onClose={onClose} />;
    case 'write-off':
      return <WriteOffSheet discrepancy={discrepancy} onClose={onClose} />;
    case 'count':
      return (
        <FollowUpTaskSheet
          title="Count this location"
          message="What is counted stays frozen until you approve the count."
          submitLabel="Open count"
          path={path}
          successMessage="Count opened"
          onClose={onClose}
        />
      );
    case 'pick-rest':
      return (
        <FollowUpTaskSheet
          title="Pick the rest"
          message={`Reserves ${formatDiscrepancyGoods(discrepancy)} at another location. ${discrepancy.ref} is packed after that pick.`}
          submitLabel="Create pick"
          path={path}
          successMessage="Pick created"
          onClose={onClose}
        />
      );
    case 'accept-handover':
      return (
        <CommandDialog
          title="Accept the handover?"
          message={`${discrepancy.ref} is recorded as shipped, with the courier, receiver and time that ${discrepancy.reportedByName} entered.`}
          confirmLabel="Accept"
          path={path}
          successMessage="Handover accepted"
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
