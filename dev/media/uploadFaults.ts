// ─── uploadFaults ────────────────────────────────────────────────────────────
// Makes the in-memory object store fail or stall uploads. The development panel and tests use it.

import * as z from '@domain/common/zod';
import { getServiceUrl, type StackAddress } from '../stackAddresses';

export const FAULT_PATH = '/fault';

/** A fault applies to one workspace, so that tests can run concurrently. */
export const uploadFaultSchema = z.object({
  workspaceId: z.string(),
  mode: z.enum(['none', 'fail', 'stall']),
  /** Parts with a lower number succeed. */
  firstPartNumber: z.int().default(1),
});

export type UploadFault = z.input<typeof uploadFaultSchema>;

export async function setUploadFault(address: StackAddress, fault: UploadFault): Promise<void> {
  await fetch(getServiceUrl(address, 'objectStore') + FAULT_PATH, { method: 'POST', body: JSON.stringify(fault) });
}
