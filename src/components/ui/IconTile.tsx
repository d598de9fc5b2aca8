// ─── IconTile ────────────────────────────────────────────────────────────────
// A square glass tile at the start of a row, with an icon or one character.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { ThemedText, type Tone } from './ThemedText';

type IconTileProps = { tone?: Tone } & ({ icon: IconName } | { character: string });

export function IconTile({ tone = 'link', ...content }: IconTileProps): ReactElement {
  return (
    <GlassCard aria-hidden style={styles.tile}>
      {'icon' in content ? (
        <Icon name={content.icon} tone={tone} />
      ) : (
        <ThemedText variant="heading" tone={tone} allowFontScaling={false} style={styles.character}>
          {content.character}
        </ThemedText>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radii.medium, alignItems: 'center', justifyContent: 'center' },
  character: { fontSize: 20, lineHeight: 24 },
});
