// ─── SectionPanel ────────────────────────────────────────────────────────────
// One participant's notes, read-only.

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listNoteLines } from '@domain/notes/noteLines';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { NoteLine } from './NoteLine';
import { NotesPanel } from './NotesPanel';

interface SectionPanelProps {
  authorId: string;
  body: string;
  onMakeTask: (title: string) => void;
}

export const SectionPanel = memo(function SectionPanel({
  authorId,
  body,
  onMakeTask,
}: SectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const name = formatMemberName(useMemberDirectory().membersById.get(authorId));
  return (
    <NotesPanel title={t('notes.authorNotes', { name })}>
      {listNoteLines(body).map((line, index) => (
        <NoteLine key={index} text={line} onMakeTask={onMakeTask} />
      ))}
    </NotesPanel>
  );
});
