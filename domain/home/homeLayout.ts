// ─── homeLayout ──────────────────────────────────────────────────────────────
// A member's layout of Home: their own sections, the collapsed ones, and the order of conversations.

import { union } from 'es-toolkit';
import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';
import { getMembersPath } from '../workspaces/workspace';

export const MAX_SECTION_COUNT = 20;
export const MAX_SECTION_NAME_LENGTH = 40;
export const HOME_LAYOUT_ID = 'homeLayout';

export const sectionFormSchema = z.object({
  name: createLineSchema(1, MAX_SECTION_NAME_LENGTH, 'section-name-length'),
});

export interface HomeLayout {
  /** The member's own sections, by section id. */
  sectionNames: Record<string, string>;
  /** Section ids. A write from a second device can omit a section or name a deleted one. */
  sectionOrder: string[];
  /** Section ids by conversation id. An entry that names a deleted section is ignored. */
  conversationSections: Record<string, string>;
  /** By section id, including the built-in ones. */
  collapsedSections: Record<string, boolean>;
  isRecentFirst: boolean;
}

/** Holds only the fields that the member has changed. */
export type StoredHomeLayout = Partial<HomeLayout> & { id: string };

export const DEFAULT_HOME_LAYOUT: HomeLayout = {
  sectionNames: {},
  sectionOrder: [],
  conversationSections: {},
  collapsedSections: {},
  isRecentFirst: false,
};

export function getMemberSettingsPath(workspaceId: string, userId: string): CollectionPath<StoredHomeLayout> {
  return `${getMembersPath(workspaceId)}/${userId}/settings`;
}

export function listOwnSectionIds({ sectionNames, sectionOrder }: HomeLayout): string[] {
  const sectionIds = Object.keys(sectionNames).sort();
  return union(sectionOrder, sectionIds).filter((sectionId) => sectionIds.includes(sectionId));
}
