// ─── ListRow ─────────────────────────────────────────────────────────────────
// A glass row with a leading tile or avatar, a title and a description. With `onPress` it is a button.

import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

/** True inside a group's card, where a row has no card of its own. */
export const RowGroupContext = createContext(false);

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleLineCount?: number;
  description?: string;
  /** 0 shows every line. */
  descriptionLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  titleLineCount = 2,
  description,
  descriptionLineCount = 3,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = trailing === undefined && props.onPress && !isDestructive;
  const Surface = use(RowGroupContext) ? View : GlassCard;
  const card = (
    <Surface style={rowStyles.card}>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'error' : 'link'} /> : leading}
      <View style={rowStyles.texts}>
        <ThemedText variant="bodyStrong" tone={isDestructive ? 'error' : 'text'} numberOfLines={titleLineCount}>
          {title}
        </ThemedText>
        {description ? (
          <ThemedText variant="secondary" tone="secondaryText" numberOfLines={descriptionLineCount || undefined}>
            {description}
          </ThemedText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} tone="secondaryText" /> : trailing}
    </Surface>
  );
  return props.onPress ? (
    <Touchable {...props} style={[rowStyles.target, style]}>
      {card}
    </Touchable>
  ) : (
    <View style={style}>{card}</View>
  );
}

/** The gap between the rows of a virtualized list. */
export function RowSeparator(): ReactElement {
  return <View style={rowStyles.separator} />;
}

export const rowStyles = StyleSheet.create({
  target: { borderRadius: radii.large },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 62,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1, minWidth: 0 },
  separator: { height: spacing.small },
});
