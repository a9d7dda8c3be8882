// The app's dev entry point. Inside the panel's frame it hands in the panel's devices; in a window
// of its own it is the same as web/main.jsx.
import '../../web/page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App.jsx';
import { platform } from '../../web/platform.js';
import { FramedApp } from './FramedApp.jsx';

const isFramed = window.parent !== window;

createRoot(document.getElementById('root')).render(
  isFramed ? <FramedApp /> : <App platform={platform} />,
);
