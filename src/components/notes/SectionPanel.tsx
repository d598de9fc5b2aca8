// ─── SectionPanel ────────────────────────────────────────────────────────────
// One participant's notes, read-only.

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoteSection } from '@domain/notes/meetingNotes';
import { listSectionLines } from '@domain/notes/noteLines';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { BlockedContent } from '../messages/BlockedContent';
import { NoteLine } from './NoteLine';
import { NotesPanel } from './NotesPanel';

interface SectionPanelProps {
  section: NoteSection;
  onMakeTask: (title: string, sourceId: string) => void;
}

export const SectionPanel = memo(function SectionPanel({ section, onMakeTask }: SectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const name = formatMemberName(membersById.get(section.id));
  const lines = listSectionLines(section).map(({ id, authorId, text }) => (
    <NoteLine key={id} text={text} onMakeTask={(title) => onMakeTask(title, authorId)} />
  ));
  return (
    <NotesPanel title={t('notes.authorNotes', { name })}>
      {blockedUserIds.includes(section.id) ? <BlockedContent>{lines}</BlockedContent> : lines}
    </NotesPanel>
  );
});
