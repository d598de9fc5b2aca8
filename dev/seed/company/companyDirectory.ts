// ─── companyDirectory ────────────────────────────────────────────────────────
// The people and channels of Larkspur, a company that sells ferry tickets.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { MentionTarget } from '@domain/messages/mentions';
import { COMPANY_LOGINS } from '../../testLogins';
import type { SeededAccount } from '../localBackend';

export interface Company extends Record<keyof typeof COMPANY_LOGINS, SeededAccount> {
  workspaceId: string;
  /** By the index in COMPANY_PEOPLE. */
  getPerson: (index: number) => MentionTarget;
  getChannel: (name: string) => ConversationKey;
  /** Maya's DM with the person at `index`, from 1 to 22. */
  getDirect: (index: number) => ConversationKey;
}

export type Department = 'engineering' | 'product' | 'business' | 'social';

type PersonEntry = [displayName: string, jobTitle: string, department: Department];
/** `activity` is the relative message count. */
type ChannelEntry = [name: string, department: Department, activity: number, topic: string, access?: 'private'];

/** Starts with the people of COMPANY_LOGINS, in that order. */
export const COMPANY_PEOPLE: PersonEntry[] = [
  [COMPANY_LOGINS.maya.displayName, 'Head of Product', 'product'],
  [COMPANY_LOGINS.tomas.displayName, 'Staff Engineer', 'engineering'],
  [COMPANY_LOGINS.noor.displayName, 'Product Designer', 'product'],
  ['Priya Raman', 'Site Reliability Engineer', 'engineering'],
  ['Jonas Lindqvist', 'Chief Executive', 'business'],
  ['Amara Nwosu', 'Support Lead', 'business'],
  ['Kenji Watanabe', 'iOS Engineer', 'engineering'],
  ['Sofia Marchetti', 'Marketing Lead', 'business'],
  ['Liam O’Connor', 'Account Executive', 'business'],
  ['Zoë van der Berg', 'Data Analyst', 'product'],
  ['Maximiliana Featherstonehaugh-Okonkwo', 'Head of Legal, Compliance and Port Relations', 'business'],
  ['Sam Taylor', 'Backend Engineer', 'engineering'],
  ['Sam Whitfield', 'Finance Manager', 'business'],
  ['Hana Novák', 'QA Engineer', 'engineering'],
  ['Diego Fuentes', 'Android Engineer', 'engineering'],
  ['Ingrid Solberg', 'People Partner', 'business'],
  ['Kwame Mensah', 'Product Manager', 'product'],
  ['Yuna Park', 'Frontend Engineer', 'engineering'],
  ['Oliver Grant', 'Security Engineer', 'engineering'],
  ['Fatima Zahra', 'User Researcher', 'product'],
  ['Mateusz Kowalski', 'Backend Engineer', 'engineering'],
  ['Chloé Dubois', 'Content Designer', 'product'],
  ['Arjun Mehta', 'Engineering Manager', 'engineering'],
  ['Elena Petrova', 'Partnerships Manager', 'business'],
  ['Nguyễn Minh', 'Data Engineer', 'engineering'],
  ['Ruth Abebe', 'Support Specialist', 'business'],
  ['Callum Reid', 'Support Specialist', 'business'],
  ['Isla Murray', 'Brand Designer', 'product'],
  ['王芳', 'Frontend Engineer', 'engineering'],
  ['Theo Papadakis', 'Office Manager', 'business'],
];

/** Every channel except #general. */
export const COMPANY_CHANNELS: ChannelEntry[] = [
  ['launch', 'product', 8, 'Summer timetable, live on Friday. Plan: https://example.com/launch'],
  ['engineering', 'engineering', 10, 'Builds, reviews and deploys'],
  [
    'incidents',
    'engineering',
    4,
    'Page the on-call engineer first, then post here. One thread for each incident, with the customer impact in its first message. Runbooks: https://example.com/runbooks and status: https://example.com/status',
  ],
  ['design', 'product', 5, 'Critique on Wednesdays'],
  ['product', 'product', 6, 'What we build next, and why'],
  ['random', 'social', 6, 'Everything else'],
  ['announcements', 'business', 1, 'Company news'],
  ['alerts', 'engineering', 5, 'Production monitoring'],
  ['support', 'business', 5, 'Questions from passengers'],
  ['marketing', 'business', 3, 'Campaigns and press'],
  ['sales', 'business', 3, 'Operators in the pipeline'],
  ['hiring', 'business', 2, 'Open roles and interviews', 'private'],
  ['leadership', 'business', 2, '', 'private'],
  ['finance', 'business', 1, 'Budgets and invoices', 'private'],
  ['legal', 'business', 1, '', 'private'],
  ['backend', 'engineering', 4, 'Booking and payment services'],
  ['frontend', 'engineering', 3, 'The website'],
  ['mobile', 'engineering', 3, 'iOS and Android'],
  ['data', 'product', 2, 'Dashboards and experiments'],
  ['security', 'engineering', 1, 'Report anything odd'],
  ['qa', 'engineering', 2, 'Release testing'],
  ['releases', 'engineering', 2, 'What shipped'],
  ['infrastructure', 'engineering', 2, ''],
  ['research', 'product', 2, 'Interviews and findings'],
  ['accessibility', 'product', 1, ''],
  ['customer-feedback', 'product', 2, 'In their own words'],
  ['partnerships', 'business', 1, 'Ports and operators'],
  ['proj-checkout', 'product', 3, 'One-page checkout'],
  ['proj-loyalty', 'product', 1, 'Season tickets and points'],
  ['proj-harbour-kiosk-replacement-and-accessibility-audit', 'product', 1, ''],
  ['help-it', 'business', 1, 'Laptops, accounts and printers'],
  ['onboarding', 'business', 1, 'Your first two weeks'],
  ['office-glasgow', 'social', 2, ''],
  ['office-lisbon', 'social', 1, ''],
  ['lunch', 'social', 2, 'Leaving at 12:30'],
  ['pets', 'social', 1, ''],
  ['running-club', 'social', 1, 'Thursdays, any pace'],
  ['books', 'social', 1, ''],
  ['kudos', 'social', 1, 'Say thank you in public'],
];
