// ─── seedGuest ───────────────────────────────────────────────────────────────
// A contractor who is a guest of #design, and invitations that nobody has accepted.

import { DAY_MS } from '@domain/common/durations';
import { GUEST_LOGIN } from '../../testLogins';
import type { LocalBackend } from '../localBackend';
import type { Company } from './companyDirectory';

export async function seedGuest(backend: LocalBackend, { maya, workspaceId, getChannel }: Company): Promise<void> {
  const guest = await backend.createAccount(GUEST_LOGIN.displayName, GUEST_LOGIN.email);
  await backend.addGuest(maya, guest, getChannel('design'), Date.now() + 90 * DAY_MS);
  await backend.insertMessage(getChannel('design'), {
    authorId: guest.userId,
    text: 'Hello from the studio! The first sketches of the route map will be here tomorrow.',
  });
  await backend.callFunction(maya, 'createInvitations', {
    workspaceId,
    emails: ['imogen@larkspur.test', 'rafael@larkspur.test'],
    role: 'member',
    channelIds: [],
    accessEndsAt: null,
  });
}
