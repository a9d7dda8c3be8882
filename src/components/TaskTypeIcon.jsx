import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import { IconTile } from './IconTile.jsx';

export const TASK_TYPE_ICONS = {
  receive: PackagePlus,
  putaway: ArchiveRestore,
  pick: ShoppingBasket,
  pack: PackageCheck,
  handover: Truck,
  count: ClipboardList,
};

export function TaskTypeIcon({ type, size }) {
  return <IconTile icon={TASK_TYPE_ICONS[type]} tone={type} size={size} />;
}
