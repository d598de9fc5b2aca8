// ─── OwnStatusRow ────────────────────────────────────────────────────────────
// Shows the user's status and opens the screen that changes it.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useCustomStatus } from '@/hooks/people/usePresence';
import { ListRow } from '../ui/ListRow';
import { CustomStatusRow } from './CustomStatusRow';

export function OwnStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useCustomStatus(useMemberDirectory().currentMember);
  const openEditor = (): void => navigation.navigate('StatusEdit');
  return status ? (
    <CustomStatusRow status={status} onPress={openEditor} />
  ) : (
    <ListRow icon="happy-outline" title={t('people.setStatus')} onPress={openEditor} />
  );
}
