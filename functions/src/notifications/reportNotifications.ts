// ─── reportNotifications ────────────────────────────────────────────────────
// Notifies a workspace's admins of a report for as long as it is open.

import { without } from 'es-toolkit';
import { getReportsPath, REPORT_ALERT_TEXT } from '@domain/moderation/report';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { notifyUsers } from './notifyUsers';

export function updateReportNotifications(
  dependencies: Dependencies,
  workspaceId: string,
  reportId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const reference = getCollection(firestore, getReportsPath(workspaceId)).doc(reportId);
  return notifyUsers(dependencies, {
    workspaceId,
    sourceKey: reference.path,
    loadEvent: async (transaction) => {
      const report = (await transaction.get(reference)).data();
      if (report?.outcome !== null) return null;
      const [admins, workspace] = await Promise.all([
        getCollection(firestore, getMembersPath(workspaceId)).where('role', '==', 'admin').get(),
        getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get(),
      ]);
      const userIds = without(
        admins.docs.map(({ id }) => id),
        report.reporterId,
        report.reportedUserId,
      );
      return {
        // With the reporter as the actor, an admin's block of them would suppress the notification.
        actorId: null,
        conversation: null,
        audiences: [{ userIds, content: { type: 'report', targetId: reportId, reason: report.reason } }],
        push: {
          title: workspace.data()?.name ?? '',
          body: REPORT_ALERT_TEXT,
          target: { kind: 'reports', workspaceId },
        },
        createdAt: report.createdAt,
      };
    },
  });
}
