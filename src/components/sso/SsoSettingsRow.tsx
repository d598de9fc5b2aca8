// ─── SsoSettingsRow ──────────────────────────────────────────────────────────
// The row of Workspace Admin that shows whether company SSO is on and leads to its settings.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { ListRow } from '../ui/ListRow';

export function SsoSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { ssoConfig } = useWorkspace();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('sso.title')}
      description={ssoConfig ? t('sso.enabledFor', { domain: ssoConfig.domain }) : t('sso.disabled')}
      onPress={() => navigation.navigate('SsoSettings')}
    />
  );
}
