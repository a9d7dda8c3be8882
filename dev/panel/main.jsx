import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/800.css';
import './layout.css';
import './controls.css';
import './labels.css';
import { createRoot } from 'react-dom/client';
import { darkColors } from '../../src/theme/colors.js';
import { Panel } from './Panel.jsx';

for (const [name, color] of Object.entries(darkColors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

createRoot(document.getElementById('panel')).render(<Panel />);
