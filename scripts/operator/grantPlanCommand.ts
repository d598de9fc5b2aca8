// ─── grantPlanCommand ────────────────────────────────────────────────────────
// `grant-plan`: gives a workspace paid features through the purchase records.

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { HOUR_SEC, PRODUCTS, STORAGE_ADD_ON_BYTES, type ProductId } from '@domain/billing/products';
import { DAY_MS } from '@domain/common/durations';
import { recordTransaction } from '@functions/billing/recordTransaction';
import type { StoreTransaction } from '@functions/ports/receiptVerifier';
import {
  confirmChange,
  connectDeployment,
  createDeploymentCommand,
  loadWorkspace,
  type ConfirmationOptions,
} from './deployment';

const ADD_ON_GB = STORAGE_ADD_ON_BYTES / 1e9;
const PACK_CREDIT_COUNT = PRODUCTS.ai_credits_50.amount;
const PACK_HOUR_COUNT = PRODUCTS.transcription_hours_5.amount / HOUR_SEC;
const MAX_ADD_ON_COUNT = 100;
const MAX_PACK_COUNT = 10_000;

interface GrantOptions extends ConfirmationOptions {
  workspace: string;
  plus?: boolean;
  storage?: string;
  credits?: string;
  hours?: string;
  until?: string;
}

type Grant = Pick<StoreTransaction, 'purchaseKey' | 'productId' | 'quantity' | 'expiresAt'>;

function parseUnitCount(optionName: string, text: string | undefined, unitSize: number, maxCount: number): number {
  if (text === undefined) return 0;
  const unitCount = z
    .int()
    .min(1)
    .max(maxCount)
    .safeParse(Number(text) / unitSize).data;
  if (!unitCount)
    throw new Error(`${optionName} is "${text}", expected a multiple of ${unitSize} up to ${unitSize * maxCount}`);
  return unitCount;
}

function parseExpiryTime(until: string | undefined, time: number): number {
  const date = z.iso.date().safeParse(until?.trim()).data;
  if (!date) throw new Error('--plus and --storage need --until with a date as YYYY-MM-DD');
  const expiresAt = Date.parse(date) + DAY_MS;
  if (expiresAt <= time) throw new Error(`--until ${date} is in the past`);
  return expiresAt;
}

/** A subscription's key is constant, so a second grant moves its end date. */
function buildGrants(workspaceId: string, options: GrantOptions, time: number): Grant[] {
  const addOnCount = parseUnitCount('--storage', options.storage, ADD_ON_GB, MAX_ADD_ON_COUNT);
  const buildSubscription = (productId: ProductId, index = 0): Grant => ({
    purchaseKey: `${workspaceId}:${productId}:${index}`,
    productId,
    quantity: 1,
    expiresAt: parseExpiryTime(options.until, time),
  });
  const buildPack = (productId: ProductId, quantity: number): Grant => ({
    purchaseKey: randomUUID(),
    productId,
    quantity,
    expiresAt: null,
  });
  const grants = [
    ...(options.plus ? [buildSubscription('plus_yearly')] : []),
    ...Array.from({ length: addOnCount }, (_, index) => buildSubscription('storage_100gb_monthly', index)),
    buildPack('ai_credits_50', parseUnitCount('--credits', options.credits, PACK_CREDIT_COUNT, MAX_PACK_COUNT)),
    buildPack('transcription_hours_5', parseUnitCount('--hours', options.hours, PACK_HOUR_COUNT, MAX_PACK_COUNT)),
  ].filter(({ quantity }) => quantity > 0);
  if (grants.length === 0) throw new Error('Pass at least one of --plus, --storage, --credits and --hours');
  if (options.until !== undefined && grants.every(({ expiresAt }) => expiresAt === null))
    throw new Error('--until applies to --plus and --storage. Credits and hours do not expire.');
  return grants;
}

export const grantPlanCommand = createDeploymentCommand('grant-plan')
  .summary('give a workspace Plus, storage, AI credits or transcription hours')
  .description(
    'Records purchases without a payment. Granting Plus or storage again moves its end date. Credits and hours add up and do not expire.',
  )
  .requiredOption('--workspace <id>', "the workspace's id")
  .option('--plus', 'the Plus plan')
  .option('--storage <gb>', `extra storage, in multiples of ${ADD_ON_GB} GB`)
  .option('--until <date>', 'the last day of Plus and storage, as YYYY-MM-DD in UTC')
  .option('--credits <count>', `AI credits, in multiples of ${PACK_CREDIT_COUNT}`)
  .option('--hours <count>', `transcription hours, in multiples of ${PACK_HOUR_COUNT}`)
  .option('--yes', 'do not ask for confirmation')
  .action(async (options: GrantOptions) => {
    const dependencies = await connectDeployment(options);
    const { id: workspaceId, name } = await loadWorkspace(dependencies, options.workspace);
    const time = dependencies.clock.getTime();
    const grants = buildGrants(workspaceId, options, time);
    const { plus, storage, credits, hours, until } = options;
    const benefits = [
      plus && `Plus through ${until}`,
      storage && `${storage} GB through ${until}`,
      credits && `${credits} AI credits`,
      hours && `${hours} transcription hours`,
    ];
    await confirmChange(`This gives "${name}" ${benefits.filter(Boolean).join(', ')}.`, options);
    for (const grant of grants) {
      await recordTransaction(dependencies, {
        store: 'operator',
        report: {
          ...grant,
          transactionId: randomUUID(),
          accountToken: null,
          purchasedAt: time,
          signedAt: time,
          refundedAt: null,
          willRenew: false,
        },
        submitter: { workspaceId, userId: null },
      });
      console.log(`Recorded ${grant.quantity} × ${grant.productId}`);
    }
  });
