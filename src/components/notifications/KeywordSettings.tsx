// ─── KeywordSettings ────────────────────────────────────────────────────────
// Edits the words that notify the user wherever they appear.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from '@domain/common/zod';
import { MAX_KEYWORDS_LENGTH } from '@domain/notifications/preferences';
import { showToast } from '@/context/overlayStore';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useSubmitPreferences } from '@/hooks/notifications/useNotificationPreferences';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';

const keywordsSchema = z.object({ keywords: z.string().trim().max(MAX_KEYWORDS_LENGTH, 'keywords-length') });

export function KeywordSettings({ keywords }: { keywords: string }): ReactElement {
  const { t } = useTranslation();
  const submitPreferences = useSubmitPreferences();
  const form = useEditForm({
    schema: keywordsSchema,
    storedValues: { keywords },
    onSubmit: async (values) => {
      if (await submitPreferences({ keywords: values.keywords }))
        showToast({ text: t('notifications.keywords.saved') });
    },
  });
  return (
    <FormCard form={form} submitLabel={t('notifications.keywords.save')}>
      <FormField
        control={form.control}
        name="keywords"
        label={t('notifications.keywords.label')}
        hint={t('notifications.keywords.hint')}
        placeholder={t('notifications.keywords.placeholder')}
        autoCapitalize="none"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}
