// ─── ConfirmationDialog ──────────────────────────────────────────────────────
// The dialog that `requestConfirmation` opens.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ConfirmationOptions } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { spacing } from '@/theme/tokens';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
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
  return (
    <DialogFrame label={title} onClose={cancelDialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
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
      </ScrollView>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.small, padding: spacing.extraLarge, paddingBottom: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.medium },
  button: { flexGrow: 1 },
});
