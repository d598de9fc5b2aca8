// ─── RecordRow ───────────────────────────────────────────────────────────────
// The row of a task or a decision: a mark, a title, and a line of details that can be links.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const ROW_PADDING = spacing.small;

export interface RowDetail {
  text: string;
  tone?: 'error';
  /** The accessible name of a link. */
  label?: string;
  onPress?: () => void;
  /** Follows the previous detail without a dot. */
  isContinuation?: boolean;
}

interface RecordRowProps {
  title: string;
  label: string;
  isStruckThrough: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
  details: RowDetail[];
  onPress: () => void;
  testID: string;
}

function DetailText({ text, tone, label, onPress }: RowDetail): ReactElement {
  const content = (
    <ThemedText
      variant={tone || onPress ? 'secondaryStrong' : 'secondary'}
      tone={tone ?? (onPress ? 'link' : 'secondaryText')}
      numberOfLines={1}
      style={styles.detailText}
    >
      {text}
    </ThemedText>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      {content}
    </Touchable>
  );
}

export function RecordRow(props: RecordRowProps): ReactElement {
  const { title, label, isStruckThrough, leading, trailing, details, onPress, testID } = props;
  return (
    // The whole row is pressable. Controls cannot nest, so the title represents it in the accessibility tree.
    <Touchable testID={testID} role={undefined} accessible={false} tabIndex={-1} onPress={onPress} style={styles.row}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.texts}>
        <Touchable aria-label={label} onPress={onPress} style={styles.title}>
          <ThemedText
            variant={isStruckThrough ? 'body' : 'bodyStrong'}
            tone={isStruckThrough ? 'secondaryText' : 'text'}
            numberOfLines={3}
            style={isStruckThrough && styles.struckTitle}
          >
            {title}
          </ThemedText>
        </Touchable>
        <View style={styles.details}>
          {details.map((detail, index) => (
            <View key={index} style={styles.detail}>
              <DetailText {...detail} />
              {index < details.length - 1 && !details[index + 1]?.isContinuation && (
                <ThemedText aria-hidden variant="secondary" tone="secondaryText">
                  ·
                </ThemedText>
              )}
            </View>
          ))}
        </View>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 53,
    paddingEnd: spacing.medium,
    borderRadius: radii.medium,
  },
  leading: { width: 48, alignItems: 'center' },
  texts: { flex: 1, minWidth: 0, paddingVertical: ROW_PADDING, paddingEnd: spacing.small },
  // The padding keeps the focus ring clear of the text.
  title: { marginHorizontal: -spacing.tiny, paddingHorizontal: spacing.tiny, borderRadius: radii.small },
  struckTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
  // The touch target reaches the row's lower edge without moving the text.
  link: { flexShrink: 1, paddingBottom: ROW_PADDING, marginBottom: -ROW_PADDING, borderRadius: spacing.tiny },
});
