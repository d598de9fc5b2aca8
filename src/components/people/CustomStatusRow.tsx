// ─── CustomStatusRow ─────────────────────────────────────────────────────────
// A status with its emoji and expiry time.

import type { ReactElement } from 'react';
import type { CustomStatus } from '@domain/people/memberProfile';
import { formatStatusExpiry } from '@/utils/formatAvailability';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CustomStatusRow({ status, onPress }: { status: CustomStatus; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      leading={<IconTile character={status.emoji} />}
      title={status.text}
      titleLineCount={5}
      description={formatStatusExpiry(status)}
      onPress={onPress}
    />
  );
}
