// ─── SectionEditScreen ───────────────────────────────────────────────────────
// Names a new section of Home, or renames one.

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { sectionFormSchema } from '@domain/home/homeLayout';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationList } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useHomeLayout } from '@/hooks/home/useHomeLayout';
import type { RouteParams, ScreenProps } from '@/types/navigation';

function SectionForm({ sectionId, movedConversationId }: NonNullable<RouteParams['SectionEdit']>): ReactElement {
  const { t } = useTranslation();
  const { layout, saveSection, moveConversation } = useHomeLayout();
  const movedConversation = useConversationList().conversations.find(({ id }) => id === movedConversationId);
  // A repeated submission writes the same section.
  const [savedId] = useState(() => sectionId ?? randomUUID());
  const form = useEditForm({
    schema: sectionFormSchema,
    storedValues: { name: layout.sectionNames[savedId] ?? '' },
    fieldsByErrorCode: { 'section-name-taken': 'name' },
    onSubmit: async (_values, { name }) => {
      if (name !== undefined) await saveSection(savedId, name);
      if (movedConversation) await moveConversation(movedConversation, savedId);
      closeScreen();
    },
  });
  const closeScreen: () => void = useDiscardConfirmation(form.formState.isDirty);
  return (
    <FormCard form={form} submitLabel={t('common.save')}>
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t('home.sectionName')}
        hint={t('home.sectionNameHint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

export function SectionEditScreen({ route: { params = {} } }: ScreenProps<'SectionEdit'>): ReactElement {
  const { t } = useTranslation();
  const { layout, isLoaded } = useHomeLayout();
  const { sectionId } = params;
  const renderContent = (): ReactElement => {
    if (!isLoaded) return <PendingState />;
    if (sectionId !== undefined && !Object.hasOwn(layout.sectionNames, sectionId))
      return <EmptyState icon="folder-outline" title={t('home.sectionDeleted')} />;
    return <SectionForm key={sectionId} {...params} />;
  };
  return <DetailScreen title={t(sectionId ? 'home.renameSection' : 'home.newSection')}>{renderContent()}</DetailScreen>;
}
