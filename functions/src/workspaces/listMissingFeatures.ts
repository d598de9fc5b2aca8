// ─── listMissingFeatures ─────────────────────────────────────────────────────
// Lists for an admin the features that lack their settings. It contacts no service.

import { attemptAsync } from 'es-toolkit';
import { MINUTE_MS } from '@domain/common/durations';
import { GENERIC_MIME } from '@domain/media/attachment';
import type { OptionalFeature } from '@domain/workspaces/workspaceCallables';
import { peerRoomProvider } from '../calls/peerRoomProvider';
import type { CallableHandler } from '../common/callable';

export const listMissingFeatures: CallableHandler<'listMissingFeatures'> = async (_request, context) => {
  const hasMediaServer = context.callRoomProvider.getMaxParticipantCount() > peerRoomProvider.getMaxParticipantCount();
  const downloadOptions = {
    fileName: 'probe',
    mime: GENERIC_MIME,
    signedAt: context.clock.getTime(),
    lifetimeMs: MINUTE_MS,
  };
  // A probe throws or returns false without its settings.
  const probes: Record<OptionalFeature, () => unknown> = {
    files: () => context.objectStore.signDownloadUrl('probe', downloadOptions),
    remoteCalls: () => context.listIceServers(context.caller.userId).length > 0 || hasMediaServer,
    largeCalls: () => hasMediaServer,
    mail: context.mailSender.isConfigured,
    browserPush: context.webPushSender.isConfigured,
    phonePush: context.pushSender.isConfigured,
    transcription: context.transcriber.assertConfigured,
    summaries: context.summarizer.assertConfigured,
    sso: context.getSsoSettings,
    apps: context.getAppSettings,
  };
  const missingFeatures: OptionalFeature[] = [];
  for (const feature of Object.keys(probes) as OptionalFeature[]) {
    const [error, result] = await attemptAsync(() => Promise.resolve(probes[feature]()));
    if (error !== null || result === false) missingFeatures.push(feature);
  }
  return missingFeatures;
};
