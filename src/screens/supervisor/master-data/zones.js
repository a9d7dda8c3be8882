import { formatCount } from '@shelfhand/domain/messages.js';
import { ZONE_LABELS } from '@shelfhand/domain/vocabulary.js';
import Forklift from 'lucide-react-native/icons/forklift';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import { joinParts } from '../common/text.js';

/** The `icon` and `tone` props of a location's card. */
export const ZONE_ICONS = {
  staging: { icon: Forklift, tone: 'receive' },
  storage: { icon: MapPin, tone: 'putaway' },
  packing: { icon: PackageCheck, tone: 'pack' },
  dispatch: { icon: Truck, tone: 'handover' },
};

export const ZONE_DESCRIPTIONS = {
  staging: 'Deliveries wait here until they are put away.',
  storage: 'A shelf. Only stock here is available to sell.',
  packing: 'A bench where orders are packed.',
  dispatch: 'Parcels wait here for the courier.',
};

export function describeLocation({ zone, itemCount }) {
  return joinParts(ZONE_LABELS[zone], itemCount > 0 ? formatCount(itemCount, 'item') : 'empty');
}
