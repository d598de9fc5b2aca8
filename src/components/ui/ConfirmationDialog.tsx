// ─── ConfirmationDialog ──────────────────────────────────────────────────────
// The dialog that `requestConfirmation` opens.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import type { ConfirmationOptions } from '@/context/overlayStore';
import { radii, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  description,
  confirmLabel,
  isDestructive,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancelDialog = (): void => onClose(false);
  // React Native's Modal adds what Paper's Portal lacks in a browser: a focus trap and Escape.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancelDialog}>
      <Dialog visible onDismiss={cancelDialog} style={styles.dialog}>
        <View style={styles.content}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          <ThemedText tone="secondaryText">{description}</ThemedText>
          <View style={styles.buttons}>
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelDialog} style={styles.button} />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
              style={styles.button}
            />
          </View>
        </View>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, alignSelf: 'center', marginHorizontal: 0, borderRadius: radii.extraLarge },
  content: { gap: spacing.small, paddingHorizontal: spacing.extraLarge, paddingBottom: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.medium },
  button: { flexGrow: 1 },
});
