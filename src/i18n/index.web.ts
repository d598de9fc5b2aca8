// ─── index.web ───────────────────────────────────────────────────────────────
// A browser receives the other texts with the lazy views.

import './startTexts';
