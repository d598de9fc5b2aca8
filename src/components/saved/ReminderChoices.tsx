// ─── ReminderChoices ─────────────────────────────────────────────────────────
// The preset and custom times of a message's reminder, and its cancellation.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageKey } from '@domain/messages/message';
import { getPresetTime, REMINDER_PRESETS, reminderFormSchema } from '@domain/saved/reminderTime';
import { showToast } from '@/context/overlayStore';
import { useAction } from '@/hooks/common/useAction';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useSavedMessages } from '@/hooks/saved/useSavedMessages';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeInput';
import { FormCard } from '../ui/FormCard';
import { ListRow } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';

export function ReminderChoices({
  messageKey,
  onSaved,
}: {
  messageKey: MessageKey;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { findSavedMessage, saveMessage } = useSavedMessages();
  const savedTime = findSavedMessage(messageKey)?.remindAt ?? null;
  const formatReminder = (time: number): string => t('saved.reminderSet', { time: formatDateTime(time) });

  const saveReminder = async (remindAt: number | null): Promise<void> => {
    await saveMessage(messageKey, remindAt);
    showToast({ text: remindAt === null ? t('saved.reminderCancelled') : formatReminder(remindAt) });
    onSaved();
  };
  const saving = useAction(saveReminder);
  const form = useSchemaForm({
    schema: reminderFormSchema,
    defaultValues: { remindAt: savedTime },
    onSubmit: ({ remindAt }) => saveReminder(remindAt),
  });

  return (
    <>
      {savedTime !== null && (
        <NoticeBanner icon="alarm-outline" text={formatReminder(savedTime)}>
          <Button
            isCompact
            variant="text"
            label={t('common.cancel')}
            accessibleLabel={t('saved.cancelReminder')}
            isDisabled={saving.isPending}
            onPress={() => saving.mutate(null)}
          />
        </NoticeBanner>
      )}
      {REMINDER_PRESETS.map((preset) => (
        <ListRow
          key={preset}
          title={t(`saved.presets.${preset}`)}
          description={formatDateTime(getPresetTime(preset, now))}
          disabled={saving.isPending}
          onPress={() => saving.mutate(getPresetTime(preset, Date.now()))}
        />
      ))}
      <FormCard form={form} submitLabel={t('saved.setReminder')}>
        <DateTimeField
          control={form.control}
          name="remindAt"
          mode="datetime"
          label={t('saved.customTime')}
          minValue={now}
        />
      </FormCard>
    </>
  );
}
