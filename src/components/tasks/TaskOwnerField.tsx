// ─── TaskOwnerField ──────────────────────────────────────────────────────────
// The form field that picks a task's owner from the workspace's members.

import { Suspense, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { InputSurface } from '../ui/InputSurface';
import { rowStyles } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { MemberList } from '../workspaces/MemberList';

export function TaskOwnerField({ control }: { control: Control<TaskFields> }): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const {
    field: { value: ownerId, onChange },
    fieldState,
  } = useController({ control, name: 'ownerId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = ownerId === '' ? t('tasks.chooseOwner') : formatMemberName(membersById.get(ownerId));
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  return (
    <View>
      <FieldFrame label={t('tasks.owner')} errorMessage={fieldState.error?.message}>
        <Touchable aria-label={t('tasks.ownerLabel', { name })} onPress={openPicker} style={styles.target}>
          <InputSurface isFocused={false} style={styles.box}>
            {ownerId !== '' && <MemberAvatar userId={ownerId} size={30} />}
            <ThemedText tone={ownerId === '' ? 'secondaryText' : 'text'} numberOfLines={1} style={rowStyles.texts}>
              {name}
            </ThemedText>
            <Icon name="chevron-down" tone="link" />
          </InputSurface>
        </Touchable>
      </FieldFrame>
      <Suspense>
        {isPickerOpen && (
          <ListSheet title={t('tasks.chooseOwner')} onClose={() => setIsPickerOpen(false)}>
            {(closeSheet) => (
              <View style={styles.members}>
                <MemberList
                  firstMember={currentMember}
                  onPressMember={({ userId }) => {
                    onChange(userId);
                    closeSheet();
                  }}
                />
              </View>
            )}
          </ListSheet>
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.medium },
  box: { gap: spacing.small, minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: spacing.screenEdge },
  members: { flex: 1, gap: spacing.small },
});
