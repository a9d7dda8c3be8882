import './devices.css';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Camera } from '../../web/Camera.jsx';
import { KeyboardScanner } from '../../web/KeyboardScanner.jsx';
import { sendMessage, useMessage } from '../messaging.js';
import { getSwitches, subscribeToSwitches } from './switches.js';

/** A keyboard scanner that also reads the labels clicked in the panel. */
export function PanelScanner({ onCode }) {
  useMessage('scan', ({ code }) => onCode(code));
  // The app mounts its scanner only while a screen takes scans.
  useEffect(() => {
    sendMessage(window.parent, 'isListening', true);
    return () => sendMessage(window.parent, 'isListening', false);
  }, []);
  return <KeyboardScanner onCode={onCode} />;
}

/** Decodes nothing: it only shows the clicked label in the viewfinder for a moment. */
function LabelViewer({ onStatus }) {
  const [sighting, setSighting] = useState(null);
  useMessage('scan', ({ imageUrl }) => setSighting({ imageUrl, at: Date.now() }));
  useEffect(() => {
    onStatus({ state: 'ready' });
  }, [onStatus]);
  return (
    <div className="label-viewer">
      Click a label in the panel
      {sighting && <img key={sighting.at} src={sighting.imageUrl} alt="" />}
    </div>
  );
}

export function PanelCamera(props) {
  const { usesWebcam } = useSyncExternalStore(subscribeToSwitches, getSwitches);
  return usesWebcam ? <Camera {...props} /> : <LabelViewer {...props} />;
}
