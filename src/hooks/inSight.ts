/** Whether a screen can be seen. Unlike the router's focus, that includes one beneath a sheet. */
import { useIsFocused, useSegments } from 'expo-router';
import { createContext, useState } from 'react';

export const InSight = createContext(true);

/** For the frame around a route, which hands the answer down through `InSight`. */
export function useRouteInSight() {
  const focused = useIsFocused();
  const sheetOpen = useSegments()[0] === 'sheet';
  const [inSight, setInSight] = useState(focused);
  const next = focused || (inSight && sheetOpen);
  if (next !== inSight) setInSight(next);
  return next;
}
