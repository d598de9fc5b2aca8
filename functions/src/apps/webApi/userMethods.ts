// ─── userMethods ─────────────────────────────────────────────────────────────
// The Web API's `auth.test` and `users.*`.

import { hasPermission } from '@domain/access/permissions';
import { isAppId } from '@domain/apps/appId';
import { emailSchema } from '@domain/auth/user';
import { getMembersPath, WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { listVerifiedMembers } from '../../access/members';
import { getCollection, requireData } from '../../common/collections';
import type { JsonObject } from '../../slack/slackJson';
import type { AppContext } from '../appStore';
import { SlackError } from '../slackError';
import { convertToSeconds } from '../slackMessages';
import { loadPage, parseId, type WebApiMethod } from './methodArguments';

function convertMember(member: Member, email: string): JsonObject {
  const { id, workspaceId, displayName, jobTitle = '', status, updatedAt } = member;
  return {
    id,
    team_id: workspaceId,
    name: email.split('@', 1)[0] || displayName,
    real_name: displayName,
    deleted: status !== 'active',
    is_admin: hasPermission(member, 'manageWorkspace'),
    is_restricted: member.role === 'guest',
    is_bot: isAppId(id),
    updated: convertToSeconds(updatedAt),
    profile: { real_name: displayName, display_name: displayName, title: jobTitle, email: email || undefined },
  };
}

async function convertMembers({ firestore }: AppContext, members: Member[]): Promise<JsonObject[]> {
  const verifiedMembers = new Set(await listVerifiedMembers(firestore, members));
  return members.map((member) => convertMember(member, verifiedMembers.has(member) ? member.email : ''));
}

export const userMethods: Record<string, WebApiMethod> = {
  'auth.test': async ({ firestore, app, caller, getAppSettings }) => ({
    url: `${getAppSettings().WEB_URL}/`,
    team: requireData(await getCollection(firestore, WORKSPACES_PATH).doc(app.workspaceId).get()).name,
    team_id: app.workspaceId,
    user: caller.member.displayName,
    user_id: app.id,
    bot_id: app.id,
    is_enterprise_install: false,
  }),

  'users.list': async (context, args) => {
    const { firestore, app } = context;
    const path = getMembersPath(app.workspaceId);
    const { items, pageFields } = await loadPage(getCollection(firestore, path), path, args);
    return { members: await convertMembers(context, items), ...pageFields };
  },

  'users.info': async (context, args) => {
    const { firestore, app } = context;
    const userId = parseId(args.user);
    const member = userId && (await getCollection(firestore, getMembersPath(app.workspaceId)).doc(userId).get()).data();
    if (!member) throw new SlackError('user_not_found');
    return { user: (await convertMembers(context, [member]))[0] };
  },

  'users.lookupByEmail': async ({ firestore, app }, args) => {
    const email = emailSchema.safeParse(args.email).data;
    const members = getCollection(firestore, getMembersPath(app.workspaceId));
    const matches = email === undefined ? [] : (await members.where('email', '==', email).get()).docs;
    const [member] = await listVerifiedMembers(
      firestore,
      matches.map((document) => document.data()),
    );
    if (!member) throw new SlackError('users_not_found');
    return { user: convertMember(member, member.email) };
  },
};
