import { AI_SUMMARY_CREDIT_COST, PLAN_LIMITS } from '@domain/billing/plans';
import { STORAGE_ADD_ON_BYTES } from '@domain/billing/products';
import { MINUTE_MS } from '@domain/common/durations';
import { formatFileSize } from '@domain/media/formatMedia';

const SUMMARY_COST = `AI summaries need Plus and cost ${AI_SUMMARY_CREDIT_COST} credit each.`;

export const billing = {
  balances: { aiCredits: 'AI credits left', transcriptionSeconds: 'Transcription left' },
  balancesTitle: 'Balances',
  buy: 'Buy {{name}}, {{price}}',
  buyAnyway: 'Buy anyway',
  creditsWithoutPlus: `${SUMMARY_COST} This workspace is on Free, so it keeps these credits but can’t use them until it has Plus.`,
  currentPlan: 'Current plan',
  features: {
    aiSummaries: `AI summaries, ${AI_SUMMARY_CREDIT_COST} credit each`,
    callDuration: 'Up to {{minutes}} minutes a call',
    callParticipants: 'Calls with up to {{participantCount}} people',
    storage: '{{size}} of storage',
    unlimitedCalls: 'No time limit on calls',
  },
  granted: 'Given by whoever runs your server',
  history: 'Purchase history',
  historyEmpty: 'Nothing has been bought for this workspace yet.',
  interruptedPurchaseCompleted: 'Your earlier purchase is now complete.',
  nothingToRestore: 'This store account has no purchases to restore.',
  offers: {
    plus: { title: 'Upgrade to Plus', description: 'One subscription covers everyone in the workspace.' },
    storage: {
      title: 'More storage',
      description: 'Extra room on top of any plan. Add-ons from several members add up.',
    },
    aiCredits: { title: 'AI credits', description: `${SUMMARY_COST} Credits don’t expire.` },
    transcriptionSeconds: {
      title: 'Transcription hours',
      description: 'Turn calls into text, on any plan. Hours don’t expire.',
    },
  },
  offline: 'You’re offline. Purchases need a connection.',
  otherWorkspace: 'This store account’s purchase belongs to another workspace.',
  paidBy: 'Paid by {{name}}',
  periods: { month: 'Billed monthly', year: 'Billed yearly', once: 'One-time purchase' },
  plans: { free: 'Free', plus: 'Plus' },
  planScope: 'Applies to everyone in {{name}}',
  products: {
    aiCredits: '{{amount}} AI credits',
    plus: { month: 'Plus monthly', year: 'Plus yearly' },
    storage: `Storage +${formatFileSize(STORAGE_ADD_ON_BYTES)}`,
    transcriptionHours: '{{amount}} transcription hours',
  },
  prompts: {
    aiCredits: {
      title: 'No AI credits left',
      description: `Each summary costs ${AI_SUMMARY_CREDIT_COST} credit. Add credits to continue.`,
    },
    aiSummaries: {
      title: 'AI summaries need Plus',
      description: `Upgrade to Plus to summarize meetings. Each summary costs ${AI_SUMMARY_CREDIT_COST} credit.`,
    },
    callDuration: {
      title: 'Free calls have a time limit',
      description: `Calls on the Free plan end after ${PLAN_LIMITS.free.maxCallDurationMs / MINUTE_MS} minutes. Plus has no time limit.`,
    },
    callParticipants: {
      title: 'This call is full',
      description: `Calls on the Free plan hold up to ${PLAN_LIMITS.free.maxCallParticipantCount} people. Upgrade to Plus for larger calls.`,
    },
    storage: {
      title: 'Not enough storage',
      description:
        'Your workspace doesn’t have room for this upload. Upgrade for more storage, or delete files you no longer need.',
    },
    transcription: {
      title: 'No transcription time left',
      description: 'Add transcription hours to turn calls into text.',
    },
  },
  purchased: '{{name}} added to your workspace.',
  renewalTerms: 'Subscriptions renew automatically until the person who pays cancels them in their store account.',
  restore: 'Restore purchases',
  restored: 'Purchases restored. This workspace is on {{plan}}.',
  showEarlier: 'Show earlier purchases',
  statuses: {
    ended: 'Ended {{date}}',
    ends: 'Ends {{date}}',
    refunded: 'Refunded {{date}}',
    renews: 'Renews {{date}}',
  },
  storage: 'Storage',
  storageLevels: {
    normal: 'Deleting a message frees the space of its files.',
    almostFull: 'Storage is almost full. Deleting a message frees the space of its files.',
    full: 'Storage is full. Your files stay available, but new ones can’t be uploaded.',
  },
  storageUsed: '{{used}} of {{quota}} used',
  storeMissing:
    'Purchases aren’t available here. Whatever a member buys through the App Store or Google Play applies on every device.',
  time: {
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    minutes: '{{minutes}} min',
    seconds: '{{seconds}} s',
  },
  title: 'Plans and Purchases',
  upgrade: 'Upgrade',
};
