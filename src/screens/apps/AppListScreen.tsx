// ─── AppListScreen ───────────────────────────────────────────────────────────
// The workspace's apps, and the form that creates one.

import type { ReactElement } from 'react';
import { appNameFieldsSchema } from '@domain/apps/appCallables';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAppList, useCreateApp } from '@/hooks/apps/useApps';
import { useSchemaForm, type SchemaForm } from '@/hooks/common/useSchemaForm';
import type { ScreenProps } from '@/types/navigation';
import { formatLastUse } from '@/utils/formatApp';

export function AppListScreen({ navigation }: ScreenProps<'AppList'>): ReactElement {
  const { t } = useTranslation();
  const { id: workspaceId, name } = useWorkspace();
  const { data: apps, error, refetch } = useAppList();
  const createApp = useCreateApp();
  const form: SchemaForm<{ name: string }, { name: string }> = useSchemaForm({
    schema: appNameFieldsSchema,
    defaultValues: { name: '' },
    onSubmit: async (fields) => {
      const { appId } = await createApp({ workspaceId, ...fields });
      form.reset();
      navigation.navigate('AppDetails', { workspaceId, appId });
    },
  });
  return (
    <DetailScreen title={t('apps.title')} subtitle={name}>
      <FormCard form={form} description={t('apps.introduction')} submitLabel={t('apps.create')}>
        <FormField
          control={form.control}
          name="name"
          label={t('apps.name')}
          placeholder={t('apps.namePlaceholder')}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
      <SectionHeader title={t('apps.installed')} />
      {!apps && <PendingState error={error} onRetry={refetch} />}
      {apps?.length === 0 && <NoticeBanner icon="extension-puzzle-outline" text={t('apps.empty')} />}
      <RowGroupCard>
        {apps?.map((app) => (
          <ListRow
            key={app.id}
            title={app.name}
            description={formatLastUse(app)}
            leading={<MemberAvatar userId={app.id} />}
            trailing={
              (app.recentFailures[0]?.time ?? 0) > (app.lastUsedAt ?? 0) ? (
                <ThemedText variant="secondaryStrong" tone="error">
                  {t('apps.failing')}
                </ThemedText>
              ) : undefined
            }
            onPress={() => navigation.navigate('AppDetails', { workspaceId, appId: app.id })}
          />
        ))}
      </RowGroupCard>
    </DetailScreen>
  );
}
