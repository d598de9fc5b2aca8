// ─── AccessFields ────────────────────────────────────────────────────────────
// The form fields for a user's access: channels, and a guest's last day.

import { endOfDay } from 'date-fns';
import { without, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { useChannelSearch } from '@/hooks/conversations/useChannelSearch';
import { useReferencedConversations } from '@/hooks/conversations/useConversation';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { DateTimeInput } from '../ui/DateTimeInput';
import { FieldFrame } from '../ui/FieldFrame';
import { FilterInput } from '../ui/FilterInput';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SearchedRowList } from '../ui/SearchedRowList';
import { EmptyState } from '../ui/StateViews';

interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

interface ChannelListProps {
  selectedIds: string[];
  isPublicOnly: boolean;
  onChange: (channelIds: string[]) => void;
}

function ChannelChecklist({ selectedIds, isPublicOnly, onChange }: ChannelListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { channels, ...search } = useChannelSearch(filter);
  return (
    <>
      <FilterInput label={t('invitations.findChannels')} value={filter} onChangeText={setFilter} />
      <SearchedRowList
        data={channels.filter(
          ({ id, isPublic, archivedAt }) =>
            id !== GENERAL_CHANNEL_ID && archivedAt === null && (isPublic || !isPublicOnly),
        )}
        search={search}
        emptyState={<EmptyState icon="search-outline" title={t('invitations.noChannelsFound')} />}
        renderItem={({ item: { id, name, isPublic } }) => (
          <ListRow
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            icon={isPublic ? 'chatbubbles-outline' : 'lock-closed-outline'}
            title={name ?? ''}
            trailing={
              <Icon name={selectedIds.includes(id) ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone="link" />
            }
            onPress={() => onChange(xor(selectedIds, [id]))}
          />
        )}
      />
    </>
  );
}

/** `name` is a field of type `string[]`. */
export function ChannelsField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  isPublicOnly = false,
}: FieldProps<Input, Output> & { hint?: string; isPublicOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value;
  const { conversations } = useReferencedConversations(selectedIds);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={t('conversations.channels')} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={styles.channels}>
        {selectedIds.map((channelId) => {
          const channelName = conversations.find(({ id }) => id === channelId)?.name ?? '…';
          return (
            <Button
              key={channelId}
              isCompact
              variant="secondary"
              icon="close"
              label={`#${channelName}`}
              aria-label={t('invitations.removeChannel', { name: channelName })}
              onPress={() => field.onChange(without(selectedIds, channelId))}
              style={styles.channel}
            />
          );
        })}
        <Button
          isCompact
          variant="text"
          icon="add"
          label={t('invitations.chooseChannels')}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <ListSheet title={t('invitations.chooseChannels')} onClose={() => setIsOpen(false)}>
          {(closeSheet) => (
            <>
              <ChannelChecklist selectedIds={selectedIds} isPublicOnly={isPublicOnly} onChange={field.onChange} />
              <Button isCompact label={t('invitations.done')} onPress={() => closeSheet()} />
            </>
          )}
        </ListSheet>
      )}
    </FieldFrame>
  );
}

/** `name` is a field of type `number | null`, which holds the end of the chosen day in this device's time zone. */
export function LastDayField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <DateTimeInput
      isClearable
      mode="date"
      label={t('guests.lastDay')}
      hint={t('guests.lastDayHint')}
      errorMessage={fieldState.error?.message}
      value={field.value}
      onChange={(time) => field.onChange(time === null ? null : endOfDay(time).getTime())}
    />
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  channel: { maxWidth: '100%' },
});
