// ─── ScreenFrame ─────────────────────────────────────────────────────────────
// The background, safe areas and keyboard avoidance of a screen.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/tokens';
import { GradientBackground } from './GradientBackground';
import { KeyboardArea } from './KeyboardArea';

export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <GradientBackground>
      <KeyboardArea>
        <View
          style={[
            styles.content,
            { paddingTop: top + spacing.small, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          {children}
        </View>
      </KeyboardArea>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
