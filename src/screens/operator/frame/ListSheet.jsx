import { View } from 'react-native';
import { List } from '../../../components/List.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { createStyles } from '../../../theme/index.js';

/** A full-height sheet with a virtualised list of cards. Other props go to List. */
export function ListSheet({ title, buttons, onClose, ...listProps }) {
  const styles = useStyles();
  return (
    <Sheet visible scroll={false} title={title} footer={buttons} onClose={onClose}>
      <View style={styles.page}>
        <List tabIndex={0} {...listProps} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
}));
