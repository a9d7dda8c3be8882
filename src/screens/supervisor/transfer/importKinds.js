import { IMPORT_KINDS } from '@shelfhand/domain/imports.js';
import Boxes from 'lucide-react-native/icons/boxes';
import FileInput from 'lucide-react-native/icons/file-input';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

/** How each import is presented. `destination` is the route that shows what was imported. */
export const IMPORT_VIEWS = {
  items: {
    icon: Package,
    tone: 'pick',
    summary: 'SKUs, names and barcodes',
    guidance: 'One row for each item. A SKU that is already here updates that item.',
    destination: ['MasterData', { tab: 'items' }],
    hasLabels: true,
  },
  locations: {
    icon: MapPin,
    tone: 'putaway',
    summary: 'Shelves and their zones',
    guidance: 'One row for each location. A code that is already here updates that location.',
    destination: ['MasterData', { tab: 'locations' }],
    hasLabels: true,
  },
  stock: {
    icon: Boxes,
    tone: 'putaway',
    summary: 'What is on each shelf',
    guidance: 'One row for each item on each shelf. Import items and locations first.',
    destination: ['Stock'],
  },
  'purchase-orders': {
    icon: FileInput,
    tone: 'receive',
    summary: 'Deliveries to receive',
    guidance: 'One row for each order line. New orders wait in Orders until you release them.',
    destination: ['Orders', { kind: 'purchase' }],
  },
  'sales-orders': {
    icon: ReceiptText,
    tone: 'pick',
    summary: 'Orders to pick and ship',
    guidance: 'One row for each order line. New orders wait in Orders until you release them.',
    destination: ['Orders', { kind: 'sales' }],
  },
};

export function formatNumber(count) {
  return count.toLocaleString('en-GB');
}

/** Formats as "1 item" or "12,500 items". */
export function formatLargeCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Names what the import's `answer` adds or updates. */
export function formatChangeCount(kind, answer) {
  return formatLargeCount(answer.createdCount + answer.updatedCount, IMPORT_KINDS[kind].noun);
}
