// ─── LoginCodeScannerScreen ──────────────────────────────────────────────────
// Signs in by scanning the code that a signed-in device shows.

import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseLoginQrText } from '@domain/auth/loginCode';
import { QrCamera } from '@/components/auth/QrCamera';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTranslation } from '@/context/TranslationContext';
import { useExchangeLoginCode } from '@/hooks/auth/useLoginCode';
import { useSignInCompletion } from '@/hooks/auth/useSignInCompletion';
import { describeDevice } from '@/services/auth/deviceDescription';
import { isConnectionError } from '@/services/common/normalizeError';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';

export function LoginCodeScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const completeSignIn = useSignInCompletion();
  const exchangeLoginCode = useExchangeLoginCode();
  const lastScanRef = useRef({ text: '', isPending: false });
  const exchangeCodeMutation = useMutation({
    mutationFn: async (text: string) => {
      const request = { code: parseLoginQrText(text), device: describeDevice() };
      await completeSignIn(await exchangeLoginCode(request));
    },
    onSettled: () => {
      lastScanRef.current.isPending = false;
    },
  });
  // The camera reports faster than React renders, so the guard is a ref.
  const handleScan = (text: string): void => {
    if (lastScanRef.current.isPending || lastScanRef.current.text === text) return;
    lastScanRef.current = { text, isPending: true };
    exchangeCodeMutation.mutate(text);
  };
  const restartScan = (): void => {
    lastScanRef.current.text = '';
    exchangeCodeMutation.reset();
  };
  return (
    <DetailScreen title={t('security.scanner.title')}>
      <ThemedText style={styles.instructions}>{t('security.scanner.instructions')}</ThemedText>
      <QrCamera onScan={handleScan} />
      {exchangeCodeMutation.isPending && <NoticeBanner icon="log-in-outline" text={t('security.scanner.signingIn')} />}
      {exchangeCodeMutation.isError && (
        <NoticeBanner icon="alert-circle-outline" text={formatError(exchangeCodeMutation.error)}>
          {isConnectionError(exchangeCodeMutation.error) && (
            <Button variant="text" label={t('common.retry')} onPress={restartScan} />
          )}
        </NoticeBanner>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  instructions: { padding: spacing.small, textAlign: 'center' },
});
