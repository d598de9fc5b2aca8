// ─── StatusEditScreen ────────────────────────────────────────────────────────
// Sets or clears the user's status, and the time at which it expires.

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STATUS_EMOJIS, type CustomStatus } from '@domain/people/memberProfile';
import {
  buildCustomStatus,
  STATUS_DURATIONS,
  statusFormSchema,
  type StatusFormValues,
} from '@domain/people/statusForm';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeInput';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmojiButton } from '@/components/ui/EmojiButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RadioPills } from '@/components/ui/RadioPills';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useCustomStatus } from '@/hooks/people/usePresence';
import { useUpdateMemberProfile, useUpdateMemberProfileMutation } from '@/hooks/people/useProfileChanges';

const SUGGESTIONS = [
  { name: 'meeting', emoji: '📅', duration: 'hour' },
  { name: 'lunch', emoji: '🍽️', duration: 'halfHour' },
  { name: 'remote', emoji: '🏠', duration: 'today' },
  { name: 'sick', emoji: '🤒', duration: 'today' },
  { name: 'holiday', emoji: '🌴', duration: 'week' },
] as const;

interface StatusEmojiPickerProps {
  selectedEmoji: string;
  onSelect: (emoji: CustomStatus['emoji']) => void;
}

/** The form field that picks a status's emoji. */
function StatusEmojiPicker({ selectedEmoji, onSelect }: StatusEmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('people.statusEmoji');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {STATUS_EMOJIS.map((emoji) => (
          <View key={emoji} style={styles.cell}>
            <EmojiButton
              emoji={emoji}
              label={emoji}
              selectionRole="radio"
              isSelected={emoji === selectedEmoji}
              onPress={() => onSelect(emoji)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

export function StatusEditScreen(): ReactElement {
  const { t } = useTranslation();
  const updateMemberProfile = useUpdateMemberProfile();
  const workspaceId = useWorkspace().id;
  const status = useCustomStatus(useMemberDirectory().currentMember);
  const loadServerTime = useServerClock();
  const saveStatus = async (values: StatusFormValues, changes: Partial<StatusFormValues>): Promise<void> => {
    const customStatus = buildCustomStatus(values, await loadServerTime());
    if (Object.keys(changes).length > 0) await updateMemberProfile({ workspaceId, customStatus });
    closeScreen();
  };
  const form = useEditForm({
    schema: statusFormSchema,
    storedValues: {
      ...(status ?? { emoji: STATUS_EMOJIS[0], text: '', expiresAt: null }),
      duration: status?.expiresAt ? 'custom' : 'never',
    },
    fieldsByErrorCode: { 'time-in-past': 'expiresAt' },
    onSubmit: saveStatus,
  });
  const { control, formState } = form;
  const closeScreen = useDiscardConfirmation(formState.dirtyFields.text === true);
  const clearStatusMutation = useUpdateMemberProfileMutation(closeScreen);
  const [emoji, duration] = useWatch({ control, name: ['emoji', 'duration'] });

  return (
    <DetailScreen title={t('people.status')}>
      <View style={styles.suggestions}>
        {SUGGESTIONS.map(({ name, ...values }) => {
          const text = t(`people.statusSuggestions.${name}`);
          return (
            <Button
              key={name}
              isCompact
              variant="secondary"
              label={`${values.emoji} ${text}`}
              onPress={() => form.reset({ ...values, text, expiresAt: null })}
            />
          );
        })}
      </View>
      <FormCard form={form} submitLabel={t('common.save')}>
        <FormField control={control} name="text" label={t('people.statusText')} onSubmitEditing={form.submitForm} />
        <StatusEmojiPicker selectedEmoji={emoji} onSelect={(value) => form.setValue('emoji', value)} />
        <RadioPills
          label={t('people.statusDuration')}
          errorMessage={duration === 'custom' ? undefined : formState.errors.expiresAt?.message}
          values={STATUS_DURATIONS}
          selectedValue={duration}
          getLabel={(value) => t(`people.statusDurations.${value}`)}
          onSelect={(value) => {
            form.setValue('duration', value);
            if (value !== 'custom') form.setValue('expiresAt', null);
            form.clearErrors('expiresAt');
          }}
        />
        {duration === 'custom' && (
          <DateTimeField
            control={control}
            name="expiresAt"
            mode="datetime"
            label={t('people.statusExpiry')}
            minValue={Date.now()}
          />
        )}
      </FormCard>
      {status && (
        <Button
          variant="secondary"
          label={t('people.clearStatus')}
          isLoading={clearStatusMutation.isPending}
          onPress={() => clearStatusMutation.mutate({ workspaceId, customStatus: null })}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', alignItems: 'center' },
});
