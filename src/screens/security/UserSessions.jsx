import { useState } from 'react';
import { Notice } from '../../components/Notice.jsx';
import { ResourceView } from '../../components/ResourceView.jsx';
import { Section } from '../../components/Section.jsx';
import { useResource } from '../../hooks/useResource.js';
import { EndSessionDialog } from './EndSessionDialog.jsx';
import { SessionCard } from './SessionCard.jsx';

/** Lets a supervisor see where `userId` is signed in and revoke a lost phone's session. */
export function UserSessions({ userId }) {
  const basePath = `/users/${userId}/sessions`;
  const resource = useResource(basePath);
  const [target, setTarget] = useState(null);
  const sessions = resource.data?.data ?? [];
  const canRevokeAll = sessions.length > 1 && !sessions.some(session => session.isCurrent);
  const revokeAllAction = {
    label: 'Sign out all',
    onPress: () => setTarget({ name: 'all devices', path: `${basePath}/revoke` }),
  };

  function renderSessions() {
    if (sessions.length === 0) {
      return <Notice tone="neutral">Not signed in on any device.</Notice>;
    }
    return sessions.map(session => (
      <SessionCard
        key={session.id}
        session={session}
        onSignOut={() =>
          setTarget({ name: session.deviceName, path: `${basePath}/${session.id}/revoke` })
        }
      />
    ));
  }

  return (
    <Section title="Signed-in devices" action={canRevokeAll ? revokeAllAction : undefined}>
      <ResourceView resource={resource}>{renderSessions}</ResourceView>
      <EndSessionDialog target={target} onClose={() => setTarget(null)} />
    </Section>
  );
}
