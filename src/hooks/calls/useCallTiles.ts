// ─── useCallTiles ────────────────────────────────────────────────────────────
// The tiles of the current call, and the content of each.

import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { CallMediaState } from '@domain/calls/callSignals';
import { useSession } from '@/context/ServicesContext';
import { useCallState } from './useCallState';
import type { CurrentCallState } from '@/services/calls/callState';
import type { RemoteMedia } from '@/services/calls/callTransport';
import { paginateTiles } from '@/services/calls/tileLayout';
import { useIsAppActive } from '../common/useLayout';

interface TileContent extends Pick<CallMediaState, 'isMuted' | 'videoSource'> {
  isLocal: boolean;
  status: RemoteMedia['status'] | 'ringing' | 'lost';
  isHandRaised: boolean;
  videoStream: MediaStream | null;
  isMirrored: boolean;
  isSpeaking: boolean;
}

function selectTileContent(state: CurrentCallState, userId: string, isLocal: boolean): TileContent {
  const {
    isMuted = false,
    videoSource = 'none',
    handRaisedAt = null,
  } = (isLocal ? state : state.mediaStates[userId]) ?? {};
  const { status = 'connecting', videoStream = null } = isLocal
    ? { status: 'connected' as const, videoStream: state.localVideoStream }
    : (state.remoteMedia[userId] ?? {});
  const isRinging = state.call?.ringingUserIds.includes(userId);
  const isLost = status !== 'connected' && state.remoteMedia[userId]?.hasConnected;
  // One's own screen would show itself recursively.
  const hasVideo = isLocal ? videoSource === 'camera' : videoSource !== 'none';
  return {
    isLocal,
    isMuted,
    videoSource,
    status: isRinging ? 'ringing' : isLost ? 'lost' : status,
    isHandRaised: handRaisedAt !== null && !isRinging,
    videoStream: hasVideo && status === 'connected' ? videoStream : null,
    isMirrored: isLocal && state.isFrontCamera,
    isSpeaking: !isMuted && state.activeSpeakerId === userId,
  };
}

export function useTileContent(userId: string): TileContent {
  const isLocal = userId === useSession().userId;
  return useCallState(useShallow((state) => selectTileContent(state, userId, isLocal)));
}

/** Returns one page of tiles, and notifies the transport that they are on screen. `requestedIndex` is clamped. */
export function useTilePage(
  pageSize: number,
  requestedIndex: number,
): { userIds: string[]; pageIndex: number; pageCount: number } {
  const { controls, ...state } = useCallState(
    useShallow(({ call, mediaStates, recentSpeakerIds, controls }) => ({
      call,
      mediaStates,
      recentSpeakerIds,
      controls,
    })),
  );
  const pages = paginateTiles(state, useSession().userId, pageSize);
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const userIds = pages[pageIndex] ?? [];
  const visibleUserIds = useIsAppActive() ? userIds : [];
  const visibleKey = visibleUserIds.join();
  const reportVisibleTiles = useEffectEvent(() => controls?.setVisibleUserIds(visibleUserIds));
  useEffect(() => reportVisibleTiles(), [controls, visibleKey]);
  return { userIds, pageIndex, pageCount: pages.length };
}
