// ─── FieldFrame ──────────────────────────────────────────────────────────────
// The label above an input, and its hint or error below it.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isErrorCode } from '@domain/common/errors';
import { useTranslation } from '@/context/TranslationContext';
import { spacing } from '@/theme/tokens';
import { ErrorText } from './ErrorText';
import { ThemedText } from './ThemedText';

export interface FieldFrameProps {
  /** Hidden from screen readers, since the input has it as its accessible name. */
  label: string;
  hint?: string;
  /** An error code or a finished text. */
  errorMessage?: string;
}

export function FieldFrame({ label, hint, errorMessage, children }: PropsWithChildren<FieldFrameProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <ThemedText variant="secondaryStrong" aria-hidden>
        {label}
      </ThemedText>
      {children}
      {errorMessage !== undefined && (
        <ErrorText text={isErrorCode(errorMessage) ? t(`errors.${errorMessage}`) : errorMessage} />
      )}
      {errorMessage === undefined && hint !== undefined && (
        <ThemedText variant="secondary" tone="secondaryText">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
});
