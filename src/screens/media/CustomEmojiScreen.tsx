// ─── CustomEmojiScreen ───────────────────────────────────────────────────────
// Lists, adds and removes the workspace's own emoji.

import { fromByteArray } from 'base64-js';
import { sortBy } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DomainError } from '@domain/common/errors';
import { matchesNameFilter } from '@domain/common/text';
import * as z from '@domain/common/zod';
import { emojiNameSchema, MAX_EMOJI_SOURCE_BYTES } from '@domain/emoji/customEmoji';
import { CustomEmojiImage } from '@/components/media/CustomEmojiImage';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterInput } from '@/components/ui/FilterInput';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useAddCustomEmoji, useCustomEmojis, useRemoveCustomEmojiMutation } from '@/hooks/media/useCustomEmojis';
import { readFileRange } from '@/services/media/localFiles';
import { pickFromLibrary } from '@/services/media/uploads/filePickers';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { LocalFile } from '@/types/localFile';

const IMAGE_SIZE = 32;
/** Each row reads its image. */
const MAX_LISTED_COUNT = 30;

const formSchema = z.object({ name: emojiNameSchema });

/** Adds an emoji to the workspace from a picture and a name. */
function CustomEmojiForm(): ReactElement {
  const { t } = useTranslation();
  const addCustomEmoji = useAddCustomEmoji();
  const workspaceId = useWorkspace().id;
  const [file, setFile] = useState<LocalFile | null>(null);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: '' },
    fieldsByErrorCode: { 'emoji-name-taken': 'name' },
    onSubmit: async ({ name }) => {
      if (!file || file.sizeBytes > MAX_EMOJI_SOURCE_BYTES) throw new DomainError('emoji-image-invalid');
      const imageBase64 = fromByteArray(await readFileRange(file, 0, file.sizeBytes));
      await addCustomEmoji({ workspaceId, name, imageBase64 });
      setFile(null);
      form.reset();
    },
  });
  const pickImageMutation = useAction(async () => {
    const [pickedFile] = await pickFromLibrary('images', 1);
    if (!pickedFile) return;
    setFile(pickedFile);
    if (form.getValues('name') === '')
      form.setValue('name', emojiNameSchema.safeParse(pickedFile.name.replace(/\.\w+$/, '')).data ?? '');
  });
  return (
    <FormCard form={form} submitLabel={t('emoji.add')}>
      <View style={styles.picture}>
        {file && (
          <Image accessibilityLabel={file.name} source={{ uri: file.uri }} contentFit="contain" style={styles.image} />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={t('emoji.choosePicture')}
          onPress={() => pickImageMutation.mutate()}
        />
      </View>
      <FormField
        control={form.control}
        name="name"
        label={t('emoji.name')}
        hint={t('emoji.nameHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

export function CustomEmojiScreen(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const { emojis, error } = useCustomEmojis();
  const [filter, setFilter] = useState('');
  const removeMutation = useRemoveCustomEmojiMutation();
  const matches = sortBy(emojis ?? [], ['name']).filter(({ name }) => matchesNameFilter(`:${name}:`, filter));

  const confirmRemoval = async (name: string): Promise<void> => {
    const texts = {
      title: t('emoji.removeTitle', { name }),
      description: t('emoji.removeWarning'),
      confirmLabel: t('common.delete'),
    };
    if (await requestConfirmation({ ...texts, isDestructive: true })) removeMutation.mutate({ workspaceId, name });
  };
  return (
    <DetailScreen title={t('emoji.title')}>
      <CustomEmojiForm />
      {!emojis && <PendingState error={error} />}
      {emojis?.length === 0 && (
        <EmptyState icon="happy-outline" title={t('emoji.emptyTitle')} description={t('emoji.emptyDescription')} />
      )}
      {(matches.length > MAX_LISTED_COUNT || filter !== '') && (
        <FilterInput label={t('reactions.search')} value={filter} onChangeText={setFilter} />
      )}
      <RowGroupCard>
        {matches.slice(0, MAX_LISTED_COUNT).map(({ name }) => (
          <ListRow
            key={name}
            title={`:${name}:`}
            leading={<CustomEmojiImage name={name} size={IMAGE_SIZE} fallback={null} />}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('emoji.remove', { name })}
                onPress={() => void confirmRemoval(name)}
              />
            }
          />
        ))}
      </RowGroupCard>
      {matches.length > MAX_LISTED_COUNT && (
        <ThemedText variant="secondary" tone="secondaryText">
          {t('emoji.unlistedCount', { count: matches.length - MAX_LISTED_COUNT })}
        </ThemedText>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  image: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
