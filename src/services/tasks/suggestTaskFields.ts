// ─── suggestTaskFields ───────────────────────────────────────────────────────
// Looks up the people whom a task's text can name, and parses the text. The date parser loads on first use.

import { isAppId } from '@domain/apps/appId';
import { findOwnerReference } from '@domain/tasks/ownerReference';
import { readTaskText, type TaskTextContext, type TaskTextFields } from '@domain/tasks/readTaskText';
import type { MemberStore } from '../people/memberStore';

export async function suggestTaskFields(
  members: MemberStore,
  text: string,
  context: TaskTextContext,
): Promise<TaskTextFields> {
  const name = findOwnerReference(text)?.word;
  const [{ findDates }, people] = await Promise.all([
    import('@domain/common/findDates'),
    name === undefined ? [] : members.loadMentionCandidates(`@${name}`, []),
  ]);
  const owners = people.filter(({ userId }) => !isAppId(userId));
  return readTaskText(text, owners, context, findDates);
}
