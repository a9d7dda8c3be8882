import { mountApp } from './mountApp.jsx';
import { platform } from './platform.js';

mountApp(platform);
