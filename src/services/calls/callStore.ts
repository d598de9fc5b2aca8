// ─── callStore ───────────────────────────────────────────────────────────────
// The state of the call that this device is in. CallSession writes it; anything may observe it.

import { createStore } from 'zustand/vanilla';
import type { Call, CallKey } from '@domain/calls/call';
import type { CallMediaState } from '@domain/calls/callSignals';
import type { CallKind } from '@domain/calls/callSummaries';
import type { ConversationKey } from '@domain/conversations/conversation';
import { audioSessionStore } from '../media/audioSession';
import type { RemoteMedia } from './callTransport';

export interface CallRequest extends ConversationKey {
  /** Whether the camera starts on, and the kind of a new call. */
  kind: CallKind;
  /** Null joins whichever call is in progress, or starts one. */
  callId: string | null;
}

export interface LocalMediaState extends Omit<CallMediaState, 'id'> {
  /** The microphone. Null outside a call and while access is denied. On phones it is react-native-webrtc's class. */
  localAudioStream: MediaStream | null;
  localVideoStream: MediaStream | null;
  isFrontCamera: boolean;
  isMicrophoneUnavailable: boolean;
  isCameraUnavailable: boolean;
}

export interface CallControls {
  setMuted: (isMuted: boolean) => void;
  setVideoSource: (source: CallMediaState['videoSource']) => void;
  flipCamera: () => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setVisibleUserIds: (userIds: string[]) => void;
  hangUp: () => void;
}

export interface CurrentCallState extends LocalMediaState {
  /** With `controls`, set from the press of a call button until this device has left. */
  request: CallRequest | null;
  controls: CallControls | null;
  /** Null unless the server has admitted this device to a call. */
  callKey: CallKey | null;
  call: Call | null;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  isReconnecting: boolean;
  isSpeakerOn: boolean;
  /** By user id. */
  remoteMedia: Record<string, RemoteMedia>;
  /** By user id. */
  mediaStates: Record<string, CallMediaState>;
  activeSpeakerId: string | null;
  /** The other people who have spoken, latest first. */
  recentSpeakerIds: string[];
}

export const callStore = createStore<CurrentCallState>(() => ({
  request: null,
  controls: null,
  callKey: null,
  call: null,
  clockOffsetMs: 0,
  isReconnecting: false,
  isSpeakerOn: true,
  isMuted: false,
  videoSource: 'none',
  localAudioStream: null,
  localVideoStream: null,
  isFrontCamera: true,
  isMicrophoneUnavailable: false,
  isCameraUnavailable: false,
  remoteMedia: {},
  mediaStates: {},
  activeSpeakerId: null,
  recentSpeakerIds: [],
}));

/** Whether this device is in a call or joining one, and so owns the microphone and the audio session. */
export function isDeviceInCall({ request }: CurrentCallState = callStore.getState()): boolean {
  return request !== null;
}

export function isCallInConversation({ request }: CurrentCallState, key: Partial<ConversationKey>): boolean {
  return request !== null && request.workspaceId === key.workspaceId && request.conversationId === key.conversationId;
}

callStore.subscribe((state) => audioSessionStore.setState({ isHeldByCall: isDeviceInCall(state) }));
