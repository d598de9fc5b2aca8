// ─── ImportChoiceLists ───────────────────────────────────────────────────────
// The lists in which an admin chooses an archive's channels and matches its people.

import { difference, union, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { matchesNameFilter } from '@domain/common/text';
import type { ImportPreview, PreviewPerson } from '@domain/imports/importCallables';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { FilteredRowList } from '../ui/FilteredRowList';
import { FilterInput } from '../ui/FilterInput';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/StateViews';
import { MemberList } from './MemberList';

/** Member ids by Slack user id. */
export type PersonMatches = ReadonlyMap<string, string>;

interface ChannelChoiceListProps {
  channels: ImportPreview['channels'];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
}

interface PersonMatchListProps {
  people: PreviewPerson[];
  matches: PersonMatches;
  onChange: (matches: PersonMatches) => void;
}

export function ChannelChoiceList({ channels, excludedIds, onChange }: ChannelChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const matchingChannels = channels.filter(({ name }) => matchesNameFilter(name, filter));
  const listedIds = matchingChannels.map(({ id }) => id);
  const isAllChosen = difference(listedIds, excludedIds).length === listedIds.length;
  return (
    <>
      <FilterInput label={t('imports.findChannel')} value={filter} onChangeText={setFilter} />
      <FilteredRowList
        data={matchingChannels}
        extraData={excludedIds}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('imports.nothingFound')} />}
        renderItem={({ item: { id, name, isPublic, isArchived, messageCount } }) => (
          <ListRow
            role="checkbox"
            aria-checked={!excludedIds.includes(id)}
            icon={isPublic ? 'chatbubbles-outline' : 'lock-closed-outline'}
            title={name}
            titleLineCount={4}
            description={joinTexts([
              t('imports.messageCount', { count: messageCount }),
              !isPublic && t('imports.private'),
              isArchived && t('imports.archived'),
            ])}
            trailing={
              <Icon name={excludedIds.includes(id) ? 'ellipse-outline' : 'checkmark-circle'} size={24} tone="link" />
            }
            onPress={() => onChange(xor(excludedIds, [id]))}
          />
        )}
      />
      <Button
        variant="text"
        label={t(isAllChosen ? 'imports.chooseNone' : 'imports.chooseAll')}
        onPress={() => onChange((isAllChosen ? union : difference)(excludedIds, listedIds))}
      />
    </>
  );
}

function PersonRow({
  person,
  matchedId,
  onPress,
}: {
  person: PreviewPerson;
  matchedId: string | undefined;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const userId = person.userId ?? matchedId;
  const unmatchedText =
    person.email === null ? t('imports.people.noEmail') : t('imports.people.waiting', { email: person.email });
  return (
    <ListRow
      icon={userId ? 'checkmark-circle-outline' : 'person-outline'}
      title={person.name || (person.email ?? '')}
      description={
        userId ? t('imports.people.matched', { name: formatMemberName(membersById.get(userId)) }) : unmatchedText
      }
      onPress={person.userId === null ? onPress : undefined}
    />
  );
}

export function PersonMatchList({ people, matches, onChange }: PersonMatchListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const [editedPerson, setEditedPerson] = useState<PreviewPerson | null>(null);
  if (editedPerson) {
    const otherMatches = [...matches].filter(([personId]) => personId !== editedPerson.id);
    const chooseMember = (userId?: string): void => {
      onChange(new Map(userId ? [...otherMatches, [editedPerson.id, userId]] : otherMatches));
      setEditedPerson(null);
    };
    return (
      <>
        <ListRow
          title={t('imports.people.question', { name: editedPerson.name })}
          description={t('imports.people.matchEffect')}
        />
        <MemberList onPressMember={({ userId }) => chooseMember(userId)} />
        <Button variant="text" label={t('imports.people.leaveUnmatched')} onPress={() => chooseMember()} />
      </>
    );
  }
  return (
    <>
      <FilterInput label={t('workspaces.findPeople')} value={filter} onChangeText={setFilter} />
      <FilteredRowList
        data={people.filter(({ name, email }) => matchesNameFilter(`${name} ${email ?? ''}`, filter))}
        extraData={matches}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('imports.nothingFound')} />}
        renderItem={({ item }) => (
          <PersonRow person={item} matchedId={matches.get(item.id)} onPress={() => setEditedPerson(item)} />
        )}
      />
    </>
  );
}
