// ─── TranscriptionControls ───────────────────────────────────────────────────
// The Transcribe switch, which every participant shares, and the reasons why speech is not transcribed.

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { CallKey } from '@domain/calls/call';
import type { MeetingNotes } from '@domain/notes/meetingNotes';
import { speechCaptureStore } from '@/context/speechCaptureStore';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission, useMemberDirectory } from '@/context/WorkspaceContext';
import { useUsage } from '@/hooks/billing/useBillingRecords';
import { useOpenPlans, useUpgradePrompt } from '@/hooks/billing/useUpgradePrompt';
import { useSetTranscriptionMutation } from '@/hooks/notes/useNotes';
import { formatError } from '@/utils/formatError';
import { formatFirstName } from '@/utils/formatNames';
import { formatTranscriptionTime } from '@/utils/formatPurchase';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SwitchRow } from '../ui/SwitchRow';

export function TranscriptionControls({ callKey, notes }: { callKey: CallKey; notes: MeetingNotes }): ReactElement {
  const { t } = useTranslation();
  const transcriptionSeconds = useUsage().data?.transcriptionSeconds;
  const starter = useMemberDirectory().membersById.get(notes.transcriptionStarterId ?? '');
  const captureError = useStore(speechCaptureStore, ({ error }) => error);
  const openPlans = useOpenPlans();
  const promptUpgrade = useUpgradePrompt();
  const saveMutation = useSetTranscriptionMutation();
  const canControl = useHasPermission('spendCredits');
  const isOn = notes.transcriptionStatus === 'on';

  const startTranscription = (): void => saveMutation.mutate({ ...callKey, isEnabled: true });
  const handleChange = (isEnabled: boolean): void => {
    if (isEnabled && transcriptionSeconds === 0) promptUpgrade('transcription', startTranscription);
    else saveMutation.mutate({ ...callKey, isEnabled });
  };
  const captureNotice = captureError && <NoticeBanner icon="mic-off-outline" text={formatError(captureError)} />;
  if (!canControl) {
    return (
      <>
        {isOn && <NoticeBanner icon="mic-outline" text={t('notes.transcriptionNotices.on')} />}
        {captureNotice}
      </>
    );
  }
  return (
    <>
      <SwitchRow
        icon="mic-outline"
        title={t('notes.transcribe')}
        description={t(isOn ? 'notes.transcribeOn' : 'notes.transcribeOff', {
          name: formatFirstName(starter),
          time: transcriptionSeconds === undefined ? '…' : formatTranscriptionTime(transcriptionSeconds),
        })}
        value={saveMutation.isPending ? saveMutation.variables.isEnabled : isOn}
        isDisabled={saveMutation.isPending}
        onChange={handleChange}
      />
      {notes.transcriptionStatus === 'exhausted' && transcriptionSeconds === 0 && (
        <NoticeBanner icon="hourglass-outline" text={t('notes.transcriptionNotices.exhausted')}>
          <Button
            isCompact
            variant="text"
            label={t('notes.addHours')}
            onPress={() => openPlans('transcription', startTranscription)}
          />
        </NoticeBanner>
      )}
      {captureNotice}
    </>
  );
}
