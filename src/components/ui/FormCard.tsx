// ─── FormCard ────────────────────────────────────────────────────────────────
// A card of form fields, with the submission's error and the submit button.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormSubmission } from '@/hooks/common/useSchemaForm';
import { radii, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { GlassCard } from './GlassCard';
import { ThemedText } from './ThemedText';

interface FormCardProps {
  form: FormSubmission;
  submitLabel: string;
  submitVariant?: 'primary' | 'secondary' | 'destructive';
  title?: string;
  description?: string;
  children: ReactNode;
}

export function FormCard({
  form,
  submitLabel,
  submitVariant,
  title,
  description,
  children,
}: FormCardProps): ReactElement {
  return (
    <GlassCard style={styles.card}>
      {(title ?? description) !== undefined && (
        <View style={styles.introduction}>
          {title !== undefined && (
            <ThemedText role="heading" aria-level={2} variant="heading">
              {title}
            </ThemedText>
          )}
          {description !== undefined && <ThemedText tone="secondaryText">{description}</ThemedText>}
        </View>
      )}
      {children}
      {form.submissionError !== undefined && <ErrorText text={form.submissionError} />}
      <Button label={submitLabel} variant={submitVariant} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large, padding: 20, borderRadius: radii.extraLarge },
  introduction: { gap: spacing.tiny },
});
