// ─── pdfWorker.web ───────────────────────────────────────────────────────────
// The entry of the bundle that runs pdf.js in a Web Worker.

import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// babel-preset-expo compiles `import.meta`, which the image decoders read, to this global. Expo defines it only in the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
