// ─── navigators ──────────────────────────────────────────────────────────────
// The stack and the tabs, on a phone's native screens.

export { createBottomTabNavigator as createTabNavigator } from '@react-navigation/bottom-tabs';
export { createNativeStackNavigator as createStackNavigator } from '@react-navigation/native-stack';
