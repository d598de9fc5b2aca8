// ─── CustomEmojiForm ─────────────────────────────────────────────────────────
// Adds an emoji to the workspace from a picture and a name.

import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DomainError } from '@domain/common/errors';
import * as z from '@domain/common/zod';
import { emojiNameSchema, MAX_EMOJI_SOURCE_BYTES } from '@domain/emoji/customEmoji';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useAddCustomEmoji } from '@/hooks/emoji/useCustomEmojis';
import { readFileRange } from '@/services/media/localFiles';
import { pickFromLibrary } from '@/services/media/uploads/filePickers';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { LocalFile } from '@/types/localFile';
import { Button } from '../../ui/Button';
import { FormCard } from '../../ui/FormCard';
import { FormField } from '../../ui/FormField';

const formSchema = z.object({ name: emojiNameSchema });

export function CustomEmojiForm(): ReactElement {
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

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  image: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
