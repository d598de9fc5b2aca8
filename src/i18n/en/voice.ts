export const voice = {
  cancelHint: 'Slide to cancel',
  discard: 'Delete recording',
  discardConfirm: 'Delete',
  discardTitle: 'Delete this recording?',
  discardWarning: 'It hasn’t been sent, and you can’t get it back.',
  message: 'Voice message',
  openSettings: 'Open settings',
  phases: { starting: 'Starting…', recording: 'Recording', stopping: 'Saving…' },
  record: 'Record a voice message',
  send: 'Send voice message',
  stop: 'Stop recording',
  stopReasons: {
    interruption: 'The recording was interrupted. What you said so far is kept.',
    limit: 'Voice messages can be up to {{minutes}} minutes long. This one is ready to send.',
  },
};
