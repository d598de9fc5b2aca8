// ─── overlayStore ────────────────────────────────────────────────────────────
// Opens the app's toast, confirmation dialog and action menu from anywhere. OverlayHost renders them.

import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { IconName } from '@/types/icons';
import { formatError } from '@/utils/formatError';

export interface ToastOptions {
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationOptions {
  title: string;
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** A rejection is shown as a toast. */
  onPress: () => unknown;
}

/** An action with an emoji runs at once; one with an icon runs after the menu has closed, as a MenuAction does. */
export type QuickAction = { label: string; onPress: () => void } & (
  { emoji: string; isSelected: boolean } | { icon: IconName }
);

export interface ActionMenuOptions {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** The menu's target, shown above a sheet. */
  preview?: { title: string; text: string };
  /** A row of round buttons, which replaces the visible title. */
  quickActions?: QuickAction[];
  /** Halves the height of a long sheet, so that it fits a small phone. Its labels must be short. */
  hasTwoColumns?: boolean;
  actions: MenuAction[];
}

interface OverlayState {
  toast: (ToastOptions & { id: number }) | null;
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  actionMenu: ActionMenuOptions | null;
}

export const overlayStore = createStore<OverlayState>(() => ({ toast: null, confirmation: null, actionMenu: null }));

export function showToast(options: ToastOptions): void {
  overlayStore.setState(({ toast }) => ({ toast: { ...options, id: (toast?.id ?? 0) + 1 } }));
}

export function hideToast(): void {
  overlayStore.setState({ toast: null });
}

export function showErrorToast(error: unknown): void {
  showToast({ text: formatError(error) });
}

/** Resolves to whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  overlayStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) => overlayStore.setState({ confirmation: { ...options, resolve } }));
}

export function showActionMenu(actionMenu: ActionMenuOptions): void {
  overlayStore.setState({ actionMenu });
}

export function hideActionMenu(): void {
  overlayStore.setState({ actionMenu: null });
}
