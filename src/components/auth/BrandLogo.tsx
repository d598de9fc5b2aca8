// ─── BrandLogo ───────────────────────────────────────────────────────────────
// The app's icon.

import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { shadows } from '@/theme/tokens';
import logoImage from '../../../assets/logo.png';

export function BrandLogo({ size }: { size: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.25 };
  return (
    <View aria-hidden style={[styles.logo, shape]}>
      <Image source={logoImage} style={shape} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center', boxShadow: shadows.glow },
});
