// ─── LoginCodeCard ───────────────────────────────────────────────────────────
// The current login code with its countdown. It is replaced shortly before it expires, while the screen is visible.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLoginQrText, LOGIN_CODE_LIFETIME_MS } from '@domain/auth/loginCode';
import { SECOND_MS } from '@domain/common/durations';
import { useLoginCode } from '@/hooks/auth/useLoginCode';
import { useRemainingSeconds } from '@/hooks/common/useRemainingSeconds';
import { spacing } from '@/theme/tokens';
import { PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';
import { QR_IMAGE_SIZE, QrCodeImage } from './QrCodeImage';

/** Leaves time to exchange a code that is scanned in its last displayed second. */
const DISPLAY_DURATION_MS = LOGIN_CODE_LIFETIME_MS - 2 * SECOND_MS;

export function LoginCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { data, dataUpdatedAt, error, refetch } = useLoginCode(DISPLAY_DURATION_MS);
  const remainingSeconds = useRemainingSeconds(dataUpdatedAt + DISPLAY_DURATION_MS);
  return (
    <TitledCard>
      <ThemedText style={styles.text}>{t('security.loginCode.instructions')}</ThemedText>
      <View style={styles.codeArea}>
        {data && remainingSeconds > 0 ? (
          <>
            <QrCodeImage text={formatLoginQrText(data.code)} label={t('security.loginCode.imageLabel')} />
            <ThemedText role="timer" variant="secondaryStrong" tone="secondaryText" style={styles.text}>
              {t('security.loginCode.countdown', { count: remainingSeconds })}
            </ThemedText>
          </>
        ) : (
          <PendingState error={error} onRetry={refetch} />
        )}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  codeArea: { minHeight: QR_IMAGE_SIZE + 30, gap: spacing.medium },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
