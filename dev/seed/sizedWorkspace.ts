// ─── sizedWorkspace ──────────────────────────────────────────────────────────
// A team's workspace with generated members and channels. Ana is in 20 channels, and half of them are unread.

import { en, Faker } from '@faker-js/faker';
import { chunk, range } from 'es-toolkit';
import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '@functions/common/collections';
import {
  getConversationReference,
  getSummaryReference,
  insertConversation,
  updateConversation,
} from '@functions/conversations/conversationStore';
import type { LocalBackend } from './localBackend';
import { createTeam, type Team } from './team';

const TEAM_MEMBER_COUNT = 4;
const JOINED_CHANNEL_COUNT = 20;

export interface WorkspaceSize {
  memberCount: number;
  channelCount: number;
}

export interface SizedWorkspace extends Team {
  /** Ana's channels besides #general. */
  joinedKeys: ConversationKey[];
  unjoinedKeys: ConversationKey[];
}

async function seedMembers(backend: LocalBackend, team: Team, memberCount: number, faker: Faker): Promise<string[]> {
  const { dependencies } = backend;
  const { firestore } = dependencies;
  const members = getCollection(firestore, getMembersPath(team.workspaceId));
  const template = requireData(await members.doc(team.bo.userId).get());
  const allUserIds = range(TEAM_MEMBER_COUNT, memberCount).map(() => faker.string.alphanumeric(20));
  for (const userIds of chunk(allUserIds, 200)) {
    await firestore.runTransaction(async (transaction) => {
      const general = requireData(await transaction.get(getConversationReference(firestore, team.general)));
      for (const id of userIds) {
        const name = { firstName: faker.person.firstName(), lastName: faker.person.lastName() };
        const profile = {
          displayName: `${name.firstName} ${name.lastName}`,
          email: faker.internet.email({ ...name, provider: 'example.test' }).toLowerCase(),
        };
        const updatedAt = faker.date.past().getTime();
        transaction.set(members.doc(id), {
          ...template,
          ...profile,
          ...buildMemberNameIndex(profile),
          id,
          userId: id,
          updatedAt,
        });
      }
      updateConversation(dependencies, transaction, general, { memberIds: [...general.memberIds, ...userIds] });
    });
  }
  return allUserIds;
}

/** Writes summaries itself, so it works with the triggers off. */
export async function seedSizedWorkspace(
  backend: LocalBackend,
  size: WorkspaceSize,
  seed: number,
): Promise<SizedWorkspace> {
  const faker = new Faker({ locale: en, seed });
  const team = await createTeam(backend);
  const { dependencies } = backend;
  const { workspaceId, ana, bo } = team;
  const userIds = await seedMembers(backend, team, size.memberCount, faker);
  for (const indexes of chunk(range(1, size.channelCount), 100)) {
    await dependencies.firestore.runTransaction((transaction) => {
      for (const index of indexes)
        insertConversation(dependencies, transaction, {
          workspaceId,
          id: `c${index}`,
          type: 'channel',
          name: `${faker.word.noun()}-${index}`,
          topic: '',
          isPublic: true,
          memberIds: index < JOINED_CHANNEL_COUNT ? [ana.userId, bo.userId] : [bo.userId],
          creatorId: bo.userId,
        });
      return Promise.resolve();
    });
  }
  const keys = range(1, size.channelCount).map((index) => ({ workspaceId, conversationId: `c${index}` }));
  const joinedKeys = keys.slice(0, JOINED_CHANNEL_COUNT - 1);
  await Promise.all(
    [team.general, ...joinedKeys].map(async (key, index) => {
      const preview = { authorId: faker.helpers.arrayElement(userIds), text: faker.lorem.sentence() };
      const { createdAt } = await backend.insertMessage(key, preview);
      await getSummaryReference(dependencies.firestore, key).update({
        lastMessage: { ...preview, kind: 'text', origin: 'user' },
        lastMessageAt: new Date(createdAt),
      });
      await backend.setReadPosition(key, ana.userId, createdAt - (index % 2) * MINUTE_MS);
    }),
  );
  return { ...team, joinedKeys, unjoinedKeys: keys.slice(joinedKeys.length) };
}
