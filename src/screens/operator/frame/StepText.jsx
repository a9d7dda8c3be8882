import { Text } from '../../../components/Text.jsx';

const MAX_FONT_SCALE = 1.5;

/** Text in an instruction card, which has to share one screen with the viewfinder and the verdict. */
export function StepText(props) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
