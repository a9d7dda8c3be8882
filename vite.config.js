import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { pwaOptions } from './web/pwaOptions.js';

// React Native libraries keep their browser code in .web.js files, and some ship JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('web', import.meta.url)),
  base: '/app/',
  plugins: [react(), VitePWA(pwaOptions)],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The Content-Security-Policy admits no data: URLs for fonts or sounds.
    assetsInlineLimit: 0,
    // In minified kB; about the 400 kB gzipped that an operator's first load may take.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { moduleTypes },
  },
}));
