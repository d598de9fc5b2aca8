// ─── homeLayoutStore ─────────────────────────────────────────────────────────
// Reads and writes the user's arrangement of Home in a workspace.

import { mapValues } from 'es-toolkit';
import { deleteField, setDoc } from 'firebase/firestore';
import { getMemberSettingsPath, HOME_LAYOUT_ID, type HomeLayout, type StoredHomeLayout } from '@domain/home/homeLayout';
import type { Member } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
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
    subscribe: (firebase, observer) =>
      subscribeToDocument(
        getDocumentReference(firebase, getMemberSettingsPath(workspaceId, userId), HOME_LAYOUT_ID),
        observer,
      ),
  };
}

/** Merges maps by key, so that changes from two devices both survive. An empty map would replace the stored one. */
export function writeHomeLayout(
  firebase: FirebaseClient,
  { workspaceId, userId }: LayoutOwner,
  changes: HomeLayoutChanges,
): Promise<void> {
  const fields = mapValues(changes, (value) =>
    typeof value === 'object' && !Array.isArray(value)
      ? mapValues<Record<string, unknown>, string, unknown>(value, (entry) => entry ?? deleteField())
      : value,
  );
  const reference = getDocumentReference(firebase, getMemberSettingsPath(workspaceId, userId), HOME_LAYOUT_ID);
  return setDoc(reference.withConverter(null), fields, { merge: true });
}
