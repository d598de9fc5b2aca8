// ─── AppCommandEditScreen ────────────────────────────────────────────────────
// Adds, changes or removes one of an app's slash commands.

import type { ReactElement } from 'react';
import { appCommandSchema, type AppDetails, type AppKey } from '@domain/apps/app';
import { DomainError } from '@domain/common/errors';
import { AppScreenFrame } from '@/components/apps/AppScreenFrame';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useGetAppDetails, useRemoveAppCommand, useSetAppCommand } from '@/hooks/apps/useApps';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import type { ScreenProps } from '@/types/navigation';

interface CommandFormProps {
  appKey: AppKey;
  app: AppDetails;
  commandName: string | undefined;
}

function CommandForm({ appKey, app, commandName }: CommandFormProps): ReactElement {
  const { t } = useTranslation();
  const getAppDetails = useGetAppDetails();
  const setAppCommand = useSetAppCommand();
  const removeAppCommand = useRemoveAppCommand();
  const storedCommand = app.commands.find(({ name }) => name === commandName);
  const form = useEditForm({
    schema: appCommandSchema,
    storedValues: storedCommand
      ? { ...storedCommand, name: `/${storedCommand.name}` }
      : { name: '', description: '', url: app.eventUrl ?? '' },
    fieldsByErrorCode: { 'app-command-taken': 'name' },
    onSubmit: async (values, changes) => {
      // An app is not live, so the untouched fields are read again.
      const { commands } = await getAppDetails(appKey);
      const command = { ...values, ...commands.find(({ name }) => name === commandName), ...changes };
      const isRenamed = command.name !== commandName;
      if (isRenamed && commands.some(({ name }) => name === command.name)) throw new DomainError('app-command-taken');
      await setAppCommand({ ...appKey, ...command });
      if (isRenamed && commandName) await removeAppCommand({ ...appKey, name: commandName });
      closeScreen();
    },
  });
  const closeScreen: () => void = useDiscardConfirmation(form.formState.isDirty);
  const removeMutation = useAction(async (name: string) => {
    const isConfirmed = await requestConfirmation({
      title: `${t('apps.removeCommand')}?`,
      description: t('apps.removeCommandWarning', { command: `/${name}` }),
      confirmLabel: t('apps.removeCommand'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeAppCommand({ ...appKey, name });
    closeScreen();
  });
  const fieldProps = { control: form.control, onSubmitEditing: form.submitForm };
  const verbatimProps = { ...fieldProps, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <FormCard form={form} description={t('apps.commandHint')} submitLabel={t('common.save')}>
        <FormField {...verbatimProps} name="name" label={t('apps.commandName')} placeholder="/deploy" />
        <FormField {...fieldProps} name="description" label={t('apps.commandDescription')} />
        <FormField {...verbatimProps} name="url" label={t('apps.requestUrl')} inputMode="url" />
      </FormCard>
      {storedCommand && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('apps.removeCommand')}
          disabled={removeMutation.isPending}
          onPress={() => removeMutation.mutate(storedCommand.name)}
        />
      )}
    </>
  );
}

export function AppCommandEditScreen({ route }: ScreenProps<'AppCommandEdit'>): ReactElement {
  const { t } = useTranslation();
  const { commandName, ...appKey } = route.params;
  return (
    <AppScreenFrame appKey={appKey} title={t(commandName ? 'apps.editCommand' : 'apps.addCommand')}>
      {(app) => <CommandForm appKey={appKey} app={app} commandName={commandName} />}
    </AppScreenFrame>
  );
}
