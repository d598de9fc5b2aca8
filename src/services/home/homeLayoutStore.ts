// ─── homeLayoutStore ─────────────────────────────────────────────────────────
// Reads and writes the user's layout of Home in a workspace.

import { mapValues } from 'es-toolkit';
import { getMemberSettingsPath, HOME_LAYOUT_ID, type HomeLayout, type StoredHomeLayout } from '@domain/home/homeLayout';
import type { Member } from '@domain/workspaces/workspace';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { createDocumentOverlay, DELETE_TRANSFORM, type DocumentWrite } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';

type LayoutOwner = Pick<Member, 'workspaceId' | 'userId'>;

/** Null removes an entry of a map. */
export interface HomeLayoutChanges extends Partial<Pick<HomeLayout, 'sectionOrder' | 'isRecentFirst'>> {
  sectionNames?: Record<string, string | null>;
  conversationSections?: Record<string, string | null>;
  collapsedSections?: Record<string, true | null>;
}

export function createHomeLayoutSource({ workspaceId, userId }: LayoutOwner): LiveSource<StoredHomeLayout | null> {
  return {
    key: [workspaceId, HOME_LAYOUT_ID],
    isPersistent: true,
    overlay: createDocumentOverlay(getMemberSettingsPath(workspaceId, userId), HOME_LAYOUT_ID),
    subscribe: (firebase, observer) =>
      subscribeToDocument(
        getDocumentReference(firebase, getMemberSettingsPath(workspaceId, userId), HOME_LAYOUT_ID),
        observer,
      ),
  };
}

/** An empty map in `changes` would replace the stored one. */
export function buildHomeLayoutWrite({ workspaceId, userId }: LayoutOwner, changes: HomeLayoutChanges): DocumentWrite {
  const fields = mapValues(changes, (value) =>
    typeof value === 'object' && !Array.isArray(value)
      ? mapValues<Record<string, unknown>, string, unknown>(value, (entry) => entry ?? DELETE_TRANSFORM)
      : value,
  );
  return { type: 'merge', path: getMemberSettingsPath(workspaceId, userId), id: HOME_LAYOUT_ID, fields };
}
