/** An item that was opened by its address has no list beneath it, so its own is put there. */
import { isActionHandled, type Stack } from 'expo-router';
import { useLayoutEffect, type ComponentProps } from 'react';

import { homeOf, TABS_ROUTE, type StackLayout } from './stack';

export function useListBeneath({ state, navigation }: StackLayout, wanted: boolean) {
  const [first] = state.routes;
  const home = wanted && first ? homeOf(first) : undefined;
  useLayoutEffect(() => {
    if (!home) return;
    const list = { name: TABS_ROUTE, state: { routes: [{ name: home.name }] } };
    const routes = [list, ...state.routes] as typeof state.routes;
    navigation.reset({ ...state, index: state.index + 1, routes });
  }, [home, state, navigation]);
}

/**
 * The stack takes any growth for a visit. The browser's Back would then return to the item alone,
 * which would get its list again, and Back could never leave it.
 */
export const resetIsNoVisit: ComponentProps<typeof Stack>['UNSTABLE_router'] = (stack) => ({
  getStateForAction(state, action, options) {
    const result = stack.getStateForAction(state, action, options);
    const isReset = action.type === 'RESET' && isActionHandled(result);
    return isReset ? { ...result, browserHistory: undefined } : result;
  },
});
