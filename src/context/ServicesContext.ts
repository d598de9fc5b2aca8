// ─── ServicesContext ─────────────────────────────────────────────────────────
// The app's services, and those of the signed-in user.

import type { UserSession } from '@/services/session/userSession';
import type { RunningServices } from '@/services/startServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<RunningServices>('ServicesContext');
export const [SessionContext, useSession] = createRequiredContext<UserSession>('SessionContext');
