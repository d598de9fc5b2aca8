// ─── MarkAllReadButton ───────────────────────────────────────────────────────
// Marks read every conversation that has an item in Catch up.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useAction } from '@/hooks/common/useAction';
import { useCatchUpIds } from '@/hooks/home/useCatchUpIds';
import { useMarkRead } from '@/hooks/home/useMarkRead';
import { Button } from '../ui/Button';

export function MarkAllReadButton({ variant }: { variant: 'secondary' | 'text' }): ReactElement | null {
  const { t } = useTranslation();
  const conversationIds = useCatchUpIds();
  const markReadMutation = useAction(useMarkRead().markRead);
  if (conversationIds.size === 0) return null;
  return (
    <Button
      isCompact
      variant={variant}
      label={t('home.markAllRead')}
      onPress={() => markReadMutation.mutate(conversationIds)}
    />
  );
}
