import { lightColors } from '../src/theme/colors.js';

/** Options of vite-plugin-pwa, which makes the app installable and lets it start offline. */
export const pwaOptions = {
  // A new version waits until every tab of the old one has closed, so it never interrupts a task.
  registerType: 'prompt',
  injectRegister: 'script-defer',
  includeManifestIcons: false,
  manifest: {
    name: 'Shelfhand',
    short_name: 'Shelfhand',
    description: 'Guided, scan-checked warehouse work on any phone',
    lang: 'en-GB',
    display: 'standalone',
    theme_color: lightColors.header,
    background_color: lightColors.header,
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,woff2,ttf,wav,png,svg}'],
    // On a first visit the page then gets its lazily loaded decoder from the cache too.
    clientsClaim: true,
  },
};
