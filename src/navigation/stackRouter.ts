// ─── stackRouter ─────────────────────────────────────────────────────────────
// Keeps the root stack from reordering. With `getId`, the default router moves a lower route to the top, after which
// the native stack drops touches (software-mansion/react-native-screens#4382).

import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** An action that would move a route pushes a second instance of it instead. */
export function preventReordering<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction: (state, action, options) => {
      const nextState = router.getStateForAction(state, action, options);
      if (!nextState || (action.type !== 'NAVIGATE' && action.type !== 'PUSH')) return nextState;
      const previousIndex = state.routes.findIndex(({ key }) => key === nextState.routes.at(-1)?.key);
      if (previousIndex === -1 || previousIndex === nextState.routes.length - 1) return nextState;
      return router.getStateForAction(state, { ...action, type: 'PUSH' }, { ...options, routeGetIdList: {} });
    },
  };
}
