import './page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App.jsx';

/** Renders the app with the adapters in `platform` into the page's #root element. */
export function mountApp(platform) {
  createRoot(document.getElementById('root')).render(<App platform={platform} />);
}
