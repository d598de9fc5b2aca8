// ─── ZoomButtons ─────────────────────────────────────────────────────────────
// The viewer's floating buttons that zoom in and out.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { spacing } from '@/theme/tokens';
import { IconButton } from '../../ui/IconButton';

export function ZoomButtons({ onZoom }: { onZoom: (direction: 1 | -1) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton variant="opaque" icon="add" label={t('attachments.zoomIn')} isRepeatable onPress={() => onZoom(1)} />
      <IconButton
        variant="opaque"
        icon="remove"
        label={t('attachments.zoomOut')}
        isRepeatable
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', end: spacing.screenEdge, bottom: spacing.small },
});
