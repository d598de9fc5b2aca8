// ─── SectionPanel ────────────────────────────────────────────────────────────
// One participant's notes, read-only.

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listWrittenLines } from '@domain/meetings/meetingLines';
import type { NoteSection } from '@domain/notes/meetingNotes';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { BlockedContent } from '../messages/BlockedContent';
import { NoteLine } from './NoteLine';
import { NotesPanel } from './NotesPanel';

export const SectionPanel = memo(function SectionPanel({ section }: { section: NoteSection }): ReactElement {
  const { t } = useTranslation();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const name = formatMemberName(membersById.get(section.id));
  const lines = listWrittenLines(section).map((line) => <NoteLine key={line.id} line={line} />);
  return (
    <NotesPanel title={t('notes.authorNotes', { name })}>
      {blockedUserIds.includes(section.id) ? <BlockedContent>{lines}</BlockedContent> : lines}
    </NotesPanel>
  );
});
