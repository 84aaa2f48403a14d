import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// `.web.js` selects the libraries' own browser builds; the app has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// The autocomplete library ships JSX in .js files, and the dropdown imports types as values.
const libraryOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: '../assets',
  clearScreen: false,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { ...libraryOptions, resolve: { extensions } } },
  server: { strictPort: true },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: libraryOptions,
  },
}));
