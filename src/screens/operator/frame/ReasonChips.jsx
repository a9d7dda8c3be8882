import { useWindowDimensions } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup.jsx';

const MAX_GRID_FONT_SCALE = 1.2;

/** Chips in a two-column grid, unless the text size would break words inside its cells. */
export function ReasonChips(props) {
  const { fontScale } = useWindowDimensions();
  return <ChipGroup large={fontScale <= MAX_GRID_FONT_SCALE} {...props} />;
}
