// The entry point of the thread that renderer.js starts.
export { renderLabels } from './labelPages.js';
export { renderManifest } from './manifestPages.js';
