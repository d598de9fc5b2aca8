// ─── QrCamera ────────────────────────────────────────────────────────────────
// The camera with a frame for a QR code, or the reason why it cannot open.

import { useQuery } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { showErrorToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { prepareQrDecoder } from '@/services/auth/qrDecoder';
import { brandColors, mediaColors, radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState, PendingState } from '../ui/StateViews';

/** `onScan` is called repeatedly while a code is in view. */
export function QrCamera({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const decoder = useQuery({
    queryKey: ['qrDecoder'],
    queryFn: () => prepareQrDecoder().then(() => true),
    staleTime: Infinity,
  });
  // In a browser, CameraView keeps the callback of its first render.
  const handleScan = useStableCallback(({ data }: { data: string }) => onScan(data));
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', () => void getPermission().catch(showErrorToast));
    return () => subscription.remove();
  }, [getPermission, isDenied]);

  if (isDenied) {
    const isBrowser = Platform.OS === 'web';
    return (
      <EmptyState
        icon="camera-outline"
        title={t('security.scanner.deniedTitle')}
        description={t(isBrowser ? 'security.scanner.deniedInBrowser' : 'security.scanner.deniedOnPhone')}
      >
        <Button
          label={t(isBrowser ? 'common.retry' : 'voice.openSettings')}
          onPress={() => void (isBrowser ? requestPermission() : Linking.openSettings()).catch(showErrorToast)}
        />
      </EmptyState>
    );
  }
  if (hasMountFailed) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('security.scanner.unavailableTitle')}
        description={t('security.scanner.unavailableDescription')}
      >
        <Button label={t('common.retry')} onPress={() => setHasMountFailed(false)} />
      </EmptyState>
    );
  }
  if (!permission || !decoder.isSuccess) return <PendingState error={decoder.error} onRetry={decoder.refetch} />;
  return (
    <View accessible role="img" aria-label={t('security.scanner.cameraLabel')} style={styles.viewfinder}>
      <CameraView
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={handleScan}
        onMountError={() => setHasMountFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 280,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    backgroundColor: mediaColors.backdrop,
  },
  frame: {
    width: 230,
    height: 230,
    borderWidth: 3,
    borderColor: brandColors.onAccent,
    borderRadius: radii.extraLarge,
    boxShadow: `0 0 0 400px ${mediaColors.placeholder}`,
  },
});
