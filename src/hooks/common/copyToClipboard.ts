// ─── copyToClipboard ─────────────────────────────────────────────────────────
// Copies text and confirms it with a toast.

import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showErrorToast, showToast } from '@/context/overlayStore';

export function copyToClipboard(text: string): void {
  setStringAsync(text).then(
    (isCopied) => showToast({ text: t(isCopied ? 'common.copied' : 'errors.internal') }),
    showErrorToast,
  );
}
