// ─── DevelopmentPanel ────────────────────────────────────────────────────────
// A handle at the screen's edge that opens the controls for test users and stand-ins.

import { useState, type ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { brandColors, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';
import { AuthenticatorSection } from './AuthenticatorSection';
import { CallSection } from './CallSection';
import { ModelFaultSection } from './ModelFaultSection';
import { PushSection } from './PushSection';
import { StoreSection } from './StoreSection';
import { TestUserSection } from './TestUserSection';
import { UploadFaultSection } from './UploadFaultSection';

const PANEL_TITLE = 'Development panel';
/** Excluded from screenshots. */
const isAutomated = Platform.OS === 'web' && navigator.webdriver;

export function DevelopmentPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);
  if (!isOpen) {
    return (
      <Touchable
        aria-label={PANEL_TITLE}
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, isAutomated && styles.transparent]}
      >
        <Icon name="construct" size={10} tone="onAccent" />
      </Touchable>
    );
  }
  return (
    <Modal aria-label={PANEL_TITLE} onRequestClose={closePanel}>
      <ScreenFrame>
        <ScrollView contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="title">
            {PANEL_TITLE}
          </ThemedText>
          <CallSection onRequested={closePanel} />
          <TestUserSection onSwitched={closePanel} />
          <AuthenticatorSection onCopy={closePanel} />
          <PushSection onEmitted={closePanel} />
          <StoreSection />
          <ModelFaultSection onChanged={closePanel} />
          <UploadFaultSection onChanged={closePanel} />
          <Button variant="secondary" label="Close panel" onPress={closePanel} />
        </ScrollView>
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    start: 0,
    top: '45%',
    width: 13,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopEndRadius: radii.small,
    borderBottomEndRadius: radii.small,
    backgroundColor: brandColors.accent,
  },
  transparent: { opacity: 0 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.small,
    padding: spacing.screenEdge,
  },
});
