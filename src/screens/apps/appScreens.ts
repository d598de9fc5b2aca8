// ─── appScreens ──────────────────────────────────────────────────────────────
// The screens of apps as one lazy chunk. Metro would move the code that separate chunks share into the initial script.

export { AppChannelPickerScreen } from './AppChannelPickerScreen';
export { AppCommandEditScreen } from './AppCommandEditScreen';
export { AppDetailsScreen } from './AppDetailsScreen';
export { AppEventsScreen } from './AppEventsScreen';
export { AppListScreen } from './AppListScreen';
