import { useEffect, useRef, useState } from 'react';
import { sendMessage, useMessage } from '../messaging.js';
import { DeviceSwitches } from './DeviceSwitches.jsx';
import { Inbox } from './Inbox.jsx';
import { Labels } from './Labels.jsx';
import { Logins } from './Logins.jsx';

const INITIAL_SWITCHES = { isWide: false, isOffline: false, usesWebcam: false };

export function Panel() {
  const frameRef = useRef(null);
  const [appState, setAppState] = useState(null);
  const [isListening, setIsListening] = useState(false);
  const [switches, setSwitches] = useState(INITIAL_SWITCHES);
  // In a phone-sized window the app fills the page, and the panel is a drawer over it.
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const isAppReady = appState !== null;

  useMessage('appState', setAppState);
  useMessage('isListening', setIsListening);
  useEffect(() => {
    sendMessage(frameRef.current.contentWindow, 'switches', switches);
  }, [switches, isAppReady]);

  function sendToApp(type, payload) {
    sendMessage(frameRef.current.contentWindow, type, payload);
    setIsDrawerOpen(false);
  }

  return (
    <div className="page" data-wide={switches.isWide} data-drawer-open={isDrawerOpen}>
      <main className="device">
        <iframe ref={frameRef} title="Shelfhand" src="/app/" />
      </main>
      <button
        className="drawer-handle"
        aria-expanded={isDrawerOpen}
        onClick={() => setIsDrawerOpen(!isDrawerOpen)}
      >
        Demo
      </button>
      <div className="sides">
        <aside className="controls" aria-label="Demo controls">
          <header className="brand">
            <img src="/icon.svg" alt="" />
            <div>
              <h1>Shelfhand</h1>
              <p>Demo warehouse</p>
            </div>
          </header>
          <Logins
            isDisabled={!isAppReady}
            signedInEmail={appState?.email}
            onSession={session => sendToApp('signIn', session)}
          />
          <Inbox />
          <DeviceSwitches switches={switches} onChange={setSwitches} />
        </aside>
        <aside className="labels" aria-label="Labels">
          <Labels
            {...appState}
            isListening={isListening}
            onScan={scan => sendToApp('scan', scan)}
          />
        </aside>
      </div>
    </div>
  );
}
