// ─── ProfilePhotoButtons ─────────────────────────────────────────────────────
// Sets or removes the user's profile photo.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useAction, useCallable } from '@/hooks/common/useAction';
import { callFunction } from '@/services/common/requests';
import { pickFromLibrary } from '@/services/media/uploads/filePickers';
import { encodeProfilePhoto } from '@/services/media/uploads/photoEncoding';
import { spacing } from '@/theme/tokens';
import { Button } from '../../ui/Button';

export function ProfilePhotoButtons(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const hasPhoto = useMemberDirectory().currentMember.avatarUrl !== null;
  const removal = useCallable('setProfilePhoto');
  const change = useAction(async () => {
    const [file] = await pickFromLibrary('images', 1);
    if (file) await callFunction(firebase, 'setProfilePhoto', { jpegBase64: await encodeProfilePhoto(file) });
  });
  return (
    <View style={styles.buttons}>
      <Button
        isCompact
        variant="text"
        label={t(hasPhoto ? 'media.changePhoto' : 'media.addPhoto')}
        isLoading={change.isPending}
        onPress={() => change.mutate()}
      />
      {hasPhoto && (
        <Button
          isCompact
          variant="text"
          label={t('media.removePhoto')}
          isLoading={removal.isPending}
          onPress={() => removal.mutate({ jpegBase64: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.large },
});
