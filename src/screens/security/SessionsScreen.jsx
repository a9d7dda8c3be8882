import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Footer } from '../../components/Footer.jsx';
import { List } from '../../components/List.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { usePagedList } from '../../hooks/usePagedList.js';
import { EndSessionDialog } from './EndSessionDialog.jsx';
import { SessionCard } from './SessionCard.jsx';

const OTHER_SESSIONS = { name: 'all other devices', path: '/auth/sessions/end-others' };

export function SessionsScreen() {
  const sessions = usePagedList('/auth/sessions');
  const [target, setTarget] = useState(null);
  const otherSessionCount = sessions.rows.filter(session => !session.isCurrent).length;

  function renderSession(session) {
    const path = `/auth/sessions/${session.id}/end`;
    return (
      <SessionCard
        session={session}
        onSignOut={() => setTarget({ name: session.deviceName, path })}
      />
    );
  }

  const footer = otherSessionCount > 1 && (
    <Footer>
      <Button
        label="Sign out all other devices"
        variant="dangerOutline"
        onPress={() => setTarget(OTHER_SESSIONS)}
      />
    </Footer>
  );
  return (
    <Screen
      scroll={false}
      header={<PageHeader title="Sessions" bandLeft="Where you are signed in" />}
      footer={footer}
    >
      <List
        source={sessions}
        header={<Text color="muted">Sign out any device that you have lost or do not know.</Text>}
        empty={{ drawing: 'key', title: 'No signed-in devices' }}
        renderRow={renderSession}
      />
      <EndSessionDialog target={target} onClose={() => setTarget(null)} />
    </Screen>
  );
}
