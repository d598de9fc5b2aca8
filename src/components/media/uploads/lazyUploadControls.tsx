// ─── lazyUploadControls ──────────────────────────────────────────────────────
// The controls for sending files. They load after the first screen, and never suspend the screen around them.

import { Suspense, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { createLazyComponent } from '@/utils/lazyComponents';
import type * as uploadControls from './uploadControls';

const styles = StyleSheet.create({
  buttonSpace: { width: MIN_TOUCH_SIZE },
});

function createLazyControl<Props extends object>(
  selectControl: (controls: typeof uploadControls) => ComponentType<Props>,
  fallback?: ReactNode,
): ComponentType<Props> {
  const Control = createLazyComponent(async () => selectControl(await import('./uploadControls')));
  return function LazyControl(props: Props): ReactElement {
    return (
      <Suspense fallback={fallback}>
        <Control {...props} />
      </Suspense>
    );
  };
}

export const AttachButton = createLazyControl((controls) => controls.AttachButton, <View style={styles.buttonSpace} />);
export const CustomEmojiForm = createLazyControl((controls) => controls.CustomEmojiForm);
export const FileDropTarget = createLazyControl((controls) => controls.FileDropTarget);
export const LongTextOffer = createLazyControl((controls) => controls.LongTextOffer);
export const ProfilePhotoButtons = createLazyControl((controls) => controls.ProfilePhotoButtons);
export const StagedFileTray = createLazyControl((controls) => controls.StagedFileTray);
export const UploadStatus = createLazyControl((controls) => controls.UploadStatus);
