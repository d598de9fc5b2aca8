// ─── useRootNavigation ───────────────────────────────────────────────────────
// The typed navigation object of the root stack.

import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@/types/navigation';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
