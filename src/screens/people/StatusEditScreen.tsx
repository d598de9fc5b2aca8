// ─── StatusEditScreen ────────────────────────────────────────────────────────
// Sets or clears the user's status, and the time at which it expires.

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_EMOJIS } from '@domain/people/memberProfile';
import { buildCustomStatus, STATUS_DURATIONS, statusFormSchema } from '@domain/people/statusForm';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeInput';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RadioPills } from '@/components/ui/RadioPills';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useCallable } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useCustomStatus } from '@/hooks/people/useCustomStatus';
import { callFunction } from '@/services/common/requests';
import type { ScreenProps } from '@/types/navigation';

const SUGGESTIONS = [
  { name: 'meeting', emoji: '📅', duration: 'hour' },
  { name: 'lunch', emoji: '🍽️', duration: 'halfHour' },
  { name: 'remote', emoji: '🏠', duration: 'today' },
  { name: 'sick', emoji: '🤒', duration: 'today' },
  { name: 'holiday', emoji: '🌴', duration: 'week' },
] as const;

export function StatusEditScreen({ navigation }: ScreenProps<'StatusEdit'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const status = useCustomStatus(useMemberDirectory().currentMember);
  // The user can leave before the request ends.
  const closeScreen = (): void => void (navigation.isFocused() && navigation.goBack());
  const clearing = useCallable('updateMemberProfile', closeScreen);
  const form = useSchemaForm({
    schema: statusFormSchema,
    defaultValues: {
      ...(status ?? { emoji: STATUS_EMOJIS[0], text: '', expiresAt: null }),
      duration: status?.expiresAt ? 'custom' : 'never',
    },
    onSubmit: (values) =>
      callFunction(firebase, 'updateMemberProfile', {
        workspaceId,
        customStatus: buildCustomStatus(values, Date.now()),
      }).then(closeScreen),
  });
  const { control } = form;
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
        <RadioPills
          label={t('people.statusEmoji')}
          values={STATUS_EMOJIS}
          selectedValue={emoji}
          getLabel={(value) => value}
          onSelect={(value) => form.setValue('emoji', value)}
        />
        <RadioPills
          label={t('people.statusDuration')}
          values={STATUS_DURATIONS}
          selectedValue={duration}
          getLabel={(value) => t(`people.statusDurations.${value}`)}
          onSelect={(value) => form.setValue('duration', value)}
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
          isLoading={clearing.isPending}
          onPress={() => clearing.mutate({ workspaceId, customStatus: null })}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
