// ─── callables ───────────────────────────────────────────────────────────────
// All callable contracts by function name.

import * as z from './common/zod';
import { appCallables } from './apps/appCallables';
import { auditCallables } from './audit/auditCallables';
import { accountDeletionCallables } from './auth/accountDeletion';
import { authCallables } from './auth/authCallables';
import { securityCallables } from './auth/securityCallables';
import { billingCallables } from './billing/billingCallables';
import { callCallables } from './calls/callCallables';
import { conversationCallables } from './conversations/conversationCallables';
import { decisionCallables } from './decisions/decisionCallables';
import { emojiCallables } from './emoji/customEmoji';
import { exportCallables } from './exports/dataExport';
import { importCallables } from './imports/importCallables';
import { linkCallables } from './messages/linkCallables';
import { mediaCallables } from './media/mediaCallables';
import { meetingCallables } from './meetings/meetingCallables';
import { messageActionCallables } from './messages/messageActionCallables';
import { moderationCallables } from './moderation/moderationCallables';
import { notesCallables } from './notes/notesCallables';
import { notificationCallables } from './notifications/notificationCallables';
import { peopleCallables } from './people/peopleCallables';
import { pinCallables } from './pins/pinCallables';
import { pollCallables } from './polls/poll';
import { reminderCallables } from './saved/reminderCallables';
import { ssoCallables } from './sso/ssoCallables';
import { searchCallables } from './search/searchCallables';
import { taskCallables } from './tasks/taskCallables';
import { inviteCallables } from './workspaces/inviteCallables';
import { userGroupCallables } from './userGroups/userGroup';
import { retentionCallables } from './retention/retentionCallables';
import { memberSecurityCallables } from './workspaces/memberSecurityCallables';
import { workspaceCallables } from './workspaces/workspaceCallables';

export const callableContracts = {
  ...accountDeletionCallables,
  ...appCallables,
  ...auditCallables,
  ...authCallables,
  ...ssoCallables,
  ...securityCallables,
  ...billingCallables,
  ...callCallables,
  ...conversationCallables,
  ...decisionCallables,
  ...emojiCallables,
  ...exportCallables,
  ...importCallables,
  ...inviteCallables,
  ...linkCallables,
  ...mediaCallables,
  ...meetingCallables,
  ...memberSecurityCallables,
  ...messageActionCallables,
  ...moderationCallables,
  ...notesCallables,
  ...notificationCallables,
  ...peopleCallables,
  ...pinCallables,
  ...pollCallables,
  ...reminderCallables,
  ...retentionCallables,
  ...searchCallables,
  ...taskCallables,
  ...userGroupCallables,
  ...workspaceCallables,
  getServerTime: { access: 'session', request: z.object({}), response: z.object({ serverTime: z.number() }) } as const,
};

type Contracts = typeof callableContracts;

export type CallableName = keyof Contracts;
export type CallableAccess<Name extends CallableName> = Contracts[Name]['access'];
export type CallableInput<Name extends CallableName> = z.input<Contracts[Name]['request']>;
export type CallableRequest<Name extends CallableName> = z.output<Contracts[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<Contracts[Name]['response']>;
