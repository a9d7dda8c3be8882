import { formatCount } from '@shelfhand/domain/messages.js';
import { ROLE_LABELS, ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import Package from 'lucide-react-native/icons/package';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { listFilterOptions } from '../common/options.js';
import { formatSku, joinParts } from '../common/text.js';
import { CourierForm } from './CourierForm.jsx';
import { CourierDetails, ItemDetails, LocationDetails, UserDetails } from './details.jsx';
import { ItemForm } from './ItemForm.jsx';
import { LocationForm } from './LocationForm.jsx';
import { UserForm } from './UserForm.jsx';
import { describeLocation, ZONE_ICONS } from './zones.js';

function describeUserDeactivation({ openTaskCount }) {
  const reopening =
    openTaskCount > 0
      ? `, and their ${formatCount(openTaskCount, 'open task')} will go back to the board`
      : '';
  return `Their access to this warehouse will end at once${reopening}.`;
}

/**
 * The four kinds of master data, which share one list and one page. `name` is the tab, and also
 * the kind of label and of import for those that are `isScannable`.
 */
export const RECORD_KINDS = {
  items: {
    name: 'items',
    label: 'Items',
    noun: 'item',
    path: '/items',
    routeName: 'Item',
    paramName: 'itemId',
    isScannable: true,
    searchPlaceholder: 'Name, SKU or barcode',
    Form: ItemForm,
    Details: ItemDetails,
    getTitle: item => item.name,
    getSubtitle: formatSku,
    getIcon: () => ({ icon: Package, tone: 'pick' }),
    describeDeactivation: () => 'It can no longer be put on an order. Its history is kept.',
    empty: {
      drawing: 'boxes',
      title: 'No items yet',
      message: 'Add the goods that you store, each with its SKU and barcode.',
    },
  },
  locations: {
    name: 'locations',
    label: 'Locations',
    noun: 'location',
    path: '/locations',
    routeName: 'Location',
    paramName: 'locationId',
    isScannable: true,
    searchPlaceholder: 'Code or barcode',
    filter: { name: 'zone', label: 'Zone', options: listFilterOptions('All zones', ZONE_LABELS) },
    Form: LocationForm,
    Details: LocationDetails,
    getTitle: location => location.code,
    getSubtitle: describeLocation,
    getIcon: location => ZONE_ICONS[location.zone],
    describeDeactivation: () => 'Nothing more will be put there. Its history is kept.',
    empty: {
      drawing: 'shelf',
      title: 'No locations yet',
      message: 'Add a staging area for deliveries, then your storage shelves.',
    },
  },
  couriers: {
    name: 'couriers',
    label: 'Couriers',
    noun: 'courier',
    path: '/couriers',
    routeName: 'Courier',
    paramName: 'courierId',
    searchPlaceholder: 'Search couriers',
    Form: CourierForm,
    Details: CourierDetails,
    getTitle: courier => courier.name,
    getSubtitle: () => null,
    getIcon: () => ({ icon: Truck, tone: 'handover' }),
    describeDeactivation: () => 'Operators can no longer choose it. Past handovers are kept.',
    empty: {
      drawing: 'truck',
      title: 'No couriers yet',
      message: 'Add whoever collects your parcels. A handover needs one.',
    },
  },
  users: {
    name: 'users',
    label: 'Users',
    noun: 'user',
    path: '/users',
    routeName: 'User',
    paramName: 'userId',
    searchPlaceholder: 'Name or e-mail',
    filter: { name: 'role', label: 'Role', options: listFilterOptions('All roles', ROLE_LABELS) },
    Form: UserForm,
    Details: UserDetails,
    getTitle: user => user.displayName,
    getSubtitle: user => joinParts(ROLE_LABELS[user.role], user.email),
    getIcon: user =>
      user.role === 'supervisor'
        ? { icon: ShieldUser, tone: 'pack' }
        : { icon: UserRound, tone: 'info' },
    describeDeactivation: describeUserDeactivation,
  },
};
