import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { MenuGroup } from '../../components/MenuGroup.jsx';
import { MenuRow } from '../../components/MenuRow.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useRequestContext } from '../../hooks/useRequestContext.js';
import { spacing } from '../../theme/index.js';
import { getServerName } from '../../utils/serverAddress.js';
import { QrSymbol } from './QrSymbol.jsx';

export function ConnectPhoneScreen({ navigation }) {
  const { baseURL } = useRequestContext();
  return (
    <Screen header={<PageHeader title="Connect a phone" />}>
      <Card style={styles.codeCard}>
        <QrSymbol text={`${baseURL}/app/`} size={240} />
        <Text selectable variant="subtitle" align="center" style={styles.caption}>
          {getServerName(baseURL)}
        </Text>
        <Text variant="secondary" align="center" style={styles.caption}>
          The code holds only this address. Everyone still signs in as themselves.
        </Text>
      </Card>
      <MenuGroup>
        <MenuRow
          icon={Smartphone}
          tone="info"
          label="With the Shelfhand app"
          description="Open the app, tap Scan the QR code and point the phone here."
        />
        <MenuRow
          icon={Globe}
          tone="putaway"
          label="Without the app"
          description="Scan it with the phone’s camera to open Shelfhand in the browser."
        />
        <MenuRow
          icon={UserPlus}
          tone="pick"
          label="Someone new?"
          description="Add them as a user so that they can sign in."
          onPress={() => navigation.navigate('MasterData', { tab: 'users' })}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: spacing.sm },
  caption: { alignSelf: 'stretch' },
});
