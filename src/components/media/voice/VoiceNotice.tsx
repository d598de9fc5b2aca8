// ─── VoiceNotice ─────────────────────────────────────────────────────────────
// Explains why a recording could not start, could not be sent, or stopped by itself.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MINUTE_MS } from '@domain/common/durations';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import { showErrorToast } from '@/context/overlayStore';
import { normalizeError } from '@/services/common/normalizeError';
import type { VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { formatError } from '@/utils/formatError';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { NoticeBanner } from '../../ui/NoticeBanner';

interface VoiceNoticeProps extends Pick<VoiceDraftState, 'error' | 'stopReason'> {
  onDismiss: () => void;
}

export function VoiceNotice({ error, stopReason, onDismiss }: VoiceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const text =
    error === null
      ? stopReason && t(`voice.stopReasons.${stopReason}`, { minutes: MAX_VOICE_DURATION_MS / MINUTE_MS })
      : formatError(error);
  if (text === null) return null;
  return (
    <>
      <NoticeBanner icon={error === null ? 'time-outline' : 'mic-off-outline'} text={text}>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
      </NoticeBanner>
      {normalizeError(error).code === 'microphone-denied' && (
        <Button
          isCompact
          variant="secondary"
          icon="settings-outline"
          label={t('voice.openSettings')}
          onPress={() => void Linking.openSettings().catch(showErrorToast)}
        />
      )}
    </>
  );
}
