// ─── QrCodeImage ─────────────────────────────────────────────────────────────
// A QR code, black on white with a quiet zone in both colour schemes.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { brandColors, radii, spacing } from '@/theme/tokens';

export const QR_IMAGE_SIZE = 240;

export function QrCodeImage({ text, label }: { text: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={text} size={QR_IMAGE_SIZE - 2 * spacing.extraLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.extraLarge,
    borderRadius: radii.large,
    backgroundColor: brandColors.onAccent,
  },
});
