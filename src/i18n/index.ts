// ─── index ───────────────────────────────────────────────────────────────────
// Initializes i18next with the app's texts, which are typed by key.

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import './lazyTexts';
import type { lazyTexts } from './lazyTexts';
import type { startTexts } from './startTexts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof startTexts & typeof lazyTexts };
  }
}
