// ─── callState ───────────────────────────────────────────────────────────────
// The state and the controls of this device's call, as exposed to the screens.

import type { Call, CallKey } from '@domain/calls/call';
import type { CallMediaState } from '@domain/calls/callSignals';
import type { CallKind } from '@domain/calls/callSummaries';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { CallDevice, DeviceChoices } from './callPlatform';
import type { RemoteMedia } from './callTransport';

export interface CallRequest extends ConversationKey {
  /** The kind of a new call. Without a preview, `video` also turns the camera on. */
  kind: CallKind;
  /** Null joins whichever call is in progress, or starts one. */
  callId: string | null;
  /** Joins only when the user confirms, with the devices that they have turned on. */
  hasPreview?: boolean;
}

export interface ParticipationState {
  /** While `previewing`, the devices can be open, and no media is sent. */
  status: 'idle' | 'previewing' | 'joining' | 'connected' | 'reconnecting';
  /** Null until the server has admitted this device. */
  callKey: CallKey | null;
  call: Call | null;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** By user id. */
  mediaStates: Record<string, CallMediaState>;
}

export interface LocalMediaState extends Pick<CallMediaState, 'isMuted' | 'videoSource'> {
  /** The microphone. Null outside a call and while access is denied. On phones it is react-native-webrtc's class. */
  localAudioStream: MediaStream | null;
  localVideoStream: MediaStream | null;
  isFrontCamera: boolean;
  isMicrophoneUnavailable: boolean;
  isCameraUnavailable: boolean;
  isSpeakerOn: boolean;
  devices: CallDevice[];
  deviceChoices: DeviceChoices;
}

export interface RemoteMediaState {
  /** By user id. */
  remoteMedia: Record<string, RemoteMedia & { hasConnected: boolean }>;
  activeSpeakerId: string | null;
  /** The other people who have spoken, latest first. */
  recentSpeakerIds: string[];
}

export interface CallControls {
  /** Leaves the preview for the call. */
  confirmJoin: () => void;
  setMuted: (isMuted: boolean) => void;
  setVideoSource: (source: CallMediaState['videoSource']) => void;
  /** Returns to the camera if it was on before. */
  stopSharing: () => void;
  flipCamera: () => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  selectDevice: (device: CallDevice) => void;
  setHandRaised: (isRaised: boolean) => void;
  setVisibleUserIds: (userIds: string[]) => void;
  /** Cancels `aloneDeadline` until the user is the only participant again. */
  stayInCall: () => void;
  hangUp: () => void;
}

export interface CurrentCallState
  extends ParticipationState, LocalMediaState, RemoteMediaState, Pick<CallMediaState, 'handRaisedAt'> {
  /** With `controls`, null exactly while `idle`. */
  request: CallRequest | null;
  controls: CallControls | null;
  /** The time, on the device's clock, at which it leaves a call without other participants. */
  aloneDeadline: number | null;
}

export const INITIAL_PARTICIPATION: ParticipationState = {
  status: 'previewing',
  callKey: null,
  call: null,
  clockOffsetMs: 0,
  mediaStates: {},
};

export const INITIAL_LOCAL_MEDIA: LocalMediaState = {
  isMuted: false,
  videoSource: 'none',
  localAudioStream: null,
  localVideoStream: null,
  isFrontCamera: true,
  isMicrophoneUnavailable: false,
  isCameraUnavailable: false,
  isSpeakerOn: true,
  devices: [],
  deviceChoices: {},
};

export const INITIAL_REMOTE_MEDIA: RemoteMediaState = { remoteMedia: {}, activeSpeakerId: null, recentSpeakerIds: [] };

export const IDLE_CALL_STATE: CurrentCallState = {
  ...INITIAL_PARTICIPATION,
  ...INITIAL_LOCAL_MEDIA,
  ...INITIAL_REMOTE_MEDIA,
  status: 'idle',
  request: null,
  controls: null,
  handRaisedAt: null,
  aloneDeadline: null,
};

/** From the request to join until this device has left. */
export function hasJoinedCall({ status }: CurrentCallState): boolean {
  return status !== 'idle' && status !== 'previewing';
}

export function isCallInConversation({ request }: CurrentCallState, key: Partial<ConversationKey>): boolean {
  return request !== null && request.workspaceId === key.workspaceId && request.conversationId === key.conversationId;
}

export function isAloneInCall({ call }: ParticipationState): boolean {
  return call?.connections.length === 1 && call.ringingUserIds.length === 0;
}

/** The people in the call whose hand is raised, earliest first. */
export function listRaisedHandUserIds({
  call,
  mediaStates,
}: Pick<ParticipationState, 'call' | 'mediaStates'>): string[] {
  const getRaiseTime = (userId: string): number => mediaStates[userId]?.handRaisedAt ?? Infinity;
  return (call?.connections ?? [])
    .map(({ userId }) => userId)
    .filter((userId) => getRaiseTime(userId) < Infinity)
    .sort((left, right) => getRaiseTime(left) - getRaiseTime(right));
}
