// ─── TileGrid ────────────────────────────────────────────────────────────────
// One page of a call's tiles, with the buttons that change the page.

import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useTilePage } from '@/hooks/calls/useCallTiles';
import { useCallState } from '@/hooks/calls/useCallState';
import { selectColumnCount } from '@/services/calls/tileLayout';
import { spacing } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { ParticipantTile } from './ParticipantTile';

const LARGE_GRID_MIN_WIDTH = 700;
const PAGE_SIZES = { small: 4, large: 9 };
const MAX_AVATAR_SIZE = 72;

export function TileGrid(): ReactElement {
  const { t } = useTranslation();
  const localUserId = useSession().userId;
  const flipCamera = useCallState((state) => (state.videoSource === 'camera' ? state.controls?.flipCamera : undefined));
  const [area, setArea] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageSize = area.width >= LARGE_GRID_MIN_WIDTH ? PAGE_SIZES.large : PAGE_SIZES.small;
  const { userIds, pageIndex, pageCount } = useTilePage(pageSize, requestedIndex);
  // The pages wrap around, since a button that became disabled would lose the keyboard focus.
  const changePage = (offset: number): void => setRequestedIndex((pageIndex + offset + pageCount) % pageCount);
  const columnCount = selectColumnCount(userIds.length, area);
  const rowCount = Math.ceil(userIds.length / columnCount);
  const cellSize = { flexBasis: `${Math.floor(100 / columnCount)}%`, height: `${100 / rowCount}%` } as const;
  return (
    <>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.grid]}>
          {userIds.map((userId) => (
            <View key={userId} style={[styles.cell, cellSize]}>
              <ParticipantTile userId={userId} avatarSize={Math.min(MAX_AVATAR_SIZE, area.height / rowCount / 3)}>
                {userId === localUserId && flipCamera && (
                  <IconButton
                    variant="opaque"
                    isRepeatable
                    icon="camera-reverse-outline"
                    label={t('calls.flipCamera')}
                    onPress={flipCamera}
                  />
                )}
              </ParticipantTile>
            </View>
          ))}
        </View>
      </View>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton isRepeatable icon="chevron-back" label={t('calls.previousPage')} onPress={() => changePage(-1)} />
          <ThemedText role="status" variant="secondaryStrong">
            {t('calls.page', { number: pageIndex + 1, total: pageCount })}
          </ThemedText>
          <IconButton isRepeatable icon="chevron-forward" label={t('calls.nextPage')} onPress={() => changePage(1)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: spacing.screenEdge - spacing.tiny, marginVertical: spacing.tiny },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: spacing.tiny },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
});
