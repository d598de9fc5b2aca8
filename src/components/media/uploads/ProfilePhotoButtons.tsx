// ─── ProfilePhotoButtons ─────────────────────────────────────────────────────
// Sets or removes the user's profile photo or an app's picture.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { deleteLocalFile } from '@/services/media/localFiles';
import { pickFromLibrary } from '@/services/media/uploads/filePickers';
import { encodeProfilePhoto } from '@/services/media/uploads/photoEncoding';
import { spacing } from '@/theme/tokens';
import { Button } from '../../ui/Button';

interface ProfilePhotoButtonsProps {
  userId: string;
  /** Null removes the photo. */
  savePhoto: (jpegBase64: string | null) => Promise<void>;
}

export function ProfilePhotoButtons({ userId, savePhoto }: ProfilePhotoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasPhoto = Boolean(useMemberDirectory().membersById.get(userId)?.avatarUrl);
  const removeMutation = useAction(savePhoto);
  const saveMutation = useAction(async () => {
    const [file] = await pickFromLibrary('images', 1);
    if (file) await savePhoto(await encodeProfilePhoto(file).finally(() => deleteLocalFile(file)));
  });
  return (
    <View style={styles.buttons}>
      <Button
        isCompact
        variant="text"
        label={t(hasPhoto ? 'media.changePhoto' : 'media.addPhoto')}
        isLoading={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
      {hasPhoto && (
        <Button
          isCompact
          variant="text"
          label={t('media.removePhoto')}
          isLoading={removeMutation.isPending}
          onPress={() => removeMutation.mutate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.large },
});
