import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { sizes } from '../../../theme/index.js';

/** A link button that is large enough for a gloved thumb. */
export function FlowLink({ style, ...props }) {
  return <Button variant="link" {...props} style={[styles.link, style]} />;
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.flowTouch },
});
