// ─── MeetingNotesScreen ──────────────────────────────────────────────────────
// The notes of a call, during and after it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { createNoteSectionsSource } from '@/services/notes/notesSources';
import type { ScreenProps } from '@/types/navigation';

export function MeetingNotesScreen({ route }: ScreenProps<'MeetingNotes'>): ReactElement {
  const { t } = useTranslation();
  const { data: sections, error } = useLiveQuery(createNoteSectionsSource(route.params));
  return (
    <DetailScreen title={t('notes.title')}>
      {sections?.map(({ id, body }) => <ThemedText key={id}>{body}</ThemedText>) ?? <PendingState error={error} />}
    </DetailScreen>
  );
}
