// ─── suggestTaskFields ───────────────────────────────────────────────────────
// Looks up the people whom a task's text can name, and reads the text. The date parser loads on first use.

import { isAppId } from '@domain/apps/appId';
import { findOwnerReference } from '@domain/tasks/ownerReference';
import type { TaskTextContext, TaskTextFields } from '@domain/tasks/readTaskText';
import { MemberStore } from '../people/memberStore';

export async function suggestTaskFields(
  members: MemberStore,
  text: string,
  context: TaskTextContext,
): Promise<TaskTextFields> {
  const name = findOwnerReference(text)?.word;
  const [parser, people] = await Promise.all([
    import('@domain/tasks/readTaskText'),
    name === undefined ? [] : members.loadMentionCandidates(`@${name}`, []),
  ]);
  const owners = people.filter(({ userId }) => !isAppId(userId));
  return parser.readTaskText(text, owners, context);
}
