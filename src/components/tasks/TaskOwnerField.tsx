// ─── TaskOwnerField ──────────────────────────────────────────────────────────
// The form field, and the sheet, that pick a task's owner from the workspace's members.

import { Suspense, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { ListSheet } from '../ui/ListSheet';
import { SelectBox } from '../ui/SelectBox';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { MemberList } from '../workspaces/MemberList';

interface OwnerSheetProps {
  title: string;
  onSelect: (userId: string) => void;
  onClose: () => void;
}

export function OwnerSheet({ title, onSelect, onClose }: OwnerSheetProps): ReactElement {
  const { currentMember } = useMemberDirectory();
  return (
    <Suspense>
      <ListSheet title={title} onClose={onClose}>
        {(closeSheet) => (
          <View style={styles.members}>
            <MemberList
              firstMember={currentMember}
              onPressMember={({ userId }) => {
                onSelect(userId);
                closeSheet();
              }}
            />
          </View>
        )}
      </ListSheet>
    </Suspense>
  );
}

interface TaskOwnerFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
}

export function TaskOwnerField<Values extends FieldValues>(props: TaskOwnerFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { field, fieldState } = useController(props);
  const ownerId: string = field.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = ownerId === '' ? t('tasks.chooseOwner') : formatMemberName(membersById.get(ownerId));
  return (
    <View>
      <SelectBox
        label={t('tasks.owner')}
        accessibleLabel={t('tasks.ownerLabel', { name })}
        errorMessage={fieldState.error?.message}
        text={name}
        isEmpty={ownerId === ''}
        leading={ownerId !== '' && <MemberAvatar userId={ownerId} size={30} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OwnerSheet title={t('tasks.chooseOwner')} onSelect={field.onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  members: { flex: 1, gap: spacing.small },
});
