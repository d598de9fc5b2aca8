// ─── ReminderChoices ─────────────────────────────────────────────────────────
// The preset and custom times of a message's reminder, and its cancellation.

import type { ReactElement } from 'react';
import { DomainError } from '@domain/common/errors';
import type { MessageKey } from '@domain/messages/message';
import { isNotificationEnabled } from '@domain/notifications/preferences';
import { getPresetTime, REMINDER_PRESETS, reminderFormSchema, type ReminderPreset } from '@domain/saved/reminderTime';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useAction } from '@/hooks/common/useAction';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useNotificationPreferences, useSavePreferences } from '@/hooks/notifications/useNotificationPreferences';
import { useSavedMessages } from '@/hooks/saved/useSavedMessages';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeInput';
import { FormCard } from '../ui/FormCard';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';

/** Returns a function that offers to switch reminders on if they are off, and resolves to whether they are on. */
function useReminderEnabling(): () => Promise<boolean> {
  const { t } = useTranslation();
  const preferences = useNotificationPreferences().data;
  const savePreferences = useSavePreferences();
  return async () => {
    if (!preferences || isNotificationEnabled(preferences, 'reminder', null)) return true;
    const isConfirmed = await requestConfirmation({
      title: t('saved.remindersOffTitle'),
      description: t('saved.remindersOffDescription'),
      confirmLabel: t('saved.turnRemindersOn'),
    });
    if (!isConfirmed) return false;
    return new Promise((resolve) =>
      savePreferences({ enabledTypes: { reminder: true } }, { onSettled: (_result, error) => resolve(error === null) }),
    );
  };
}

export function ReminderChoices({
  messageKey,
  onSaved,
}: {
  messageKey: MessageKey;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const loadServerTime = useServerClock();
  const now = useCurrentMinute();
  const { findSavedMessage, saveMessage } = useSavedMessages();
  const enableReminders = useReminderEnabling();
  const savedTime = findSavedMessage(messageKey)?.remindAt ?? null;
  const formatReminder = (time: number): string => t('saved.reminderSet', { time: formatDateTime(time) });

  const saveReminder = async (remindAt: number | null): Promise<void> => {
    if (remindAt !== null) {
      if (remindAt <= (await loadServerTime())) throw new DomainError('time-in-past');
      if (!(await enableReminders())) return;
    }
    if (await saveMessage(messageKey, remindAt))
      showToast({ text: remindAt === null ? t('saved.reminderCancelled') : formatReminder(remindAt) });
    onSaved();
  };
  const saveMutation = useAction(async (preset: ReminderPreset | null) =>
    saveReminder(preset && getPresetTime(preset, await loadServerTime(), Date.now())),
  );
  const form = useEditForm({
    schema: reminderFormSchema,
    storedValues: { remindAt: savedTime },
    fieldsByErrorCode: { 'time-in-past': 'remindAt' },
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
            isDisabled={saveMutation.isPending}
            onPress={() => saveMutation.mutate(null)}
          />
        </NoticeBanner>
      )}
      <RowGroupCard>
        {REMINDER_PRESETS.map((preset) => (
          <ListRow
            key={preset}
            title={t(`saved.presets.${preset}`)}
            description={formatDateTime(getPresetTime(preset, now, Date.now()))}
            disabled={saveMutation.isPending}
            onPress={() => saveMutation.mutate(preset)}
          />
        ))}
      </RowGroupCard>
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
