// ─── pdfWorker.web ───────────────────────────────────────────────────────────
// The entry of the bundle that runs pdf.js in a Web Worker.

import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
