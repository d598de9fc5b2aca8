// ─── uploadControls ──────────────────────────────────────────────────────────
// The entry of the one lazy chunk that holds the controls for sending files, with the pickers that they share.

export { AttachButton } from './AttachButton';
export { CustomEmojiForm } from './CustomEmojiForm';
export { FileDropTarget } from './FileDropTarget';
export { LongTextOffer } from './LongTextOffer';
export { ProfilePhotoButtons } from './ProfilePhotoButtons';
export { StagedFileTray } from './StagedFileTray';
export { UploadStatus } from './UploadStatus';
