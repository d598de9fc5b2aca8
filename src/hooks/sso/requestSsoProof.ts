// ─── requestSsoProof ─────────────────────────────────────────────────────────
// Signs in at the identity provider. While a browser's popup is open, a dialog offers to reopen or cancel it.

import { t } from 'i18next';
import type { SsoProof } from '@domain/sso/ssoReturn';
import { overlayStore, requestConfirmation } from '@/context/overlayStore';
import { obtainSsoProof, type SsoAttemptStarter } from '@/services/sso/obtainSsoProof';

/** Call it directly from a press, before any request. */
export async function requestSsoProof(startAttempt: SsoAttemptStarter): Promise<SsoProof> {
  const title = t('sso.popup.title');
  try {
    return await obtainSsoProof(startAttempt, () =>
      requestConfirmation({ title, description: t('sso.popup.description'), confirmLabel: t('sso.popup.reopen') }),
    );
  } finally {
    if (overlayStore.getState().confirmation?.title === title) overlayStore.setState({ confirmation: null });
  }
}
