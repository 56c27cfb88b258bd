/**
 * Surrounds each route. The one in front is live, and stays so while a form is open over it. So is
 * the list beside it in a wide window.
 */
import { useIsFocused, useSegments } from 'expo-router';
import { use, useState, type ReactNode } from 'react';

import { IsLive } from '@/store/liveScreen';
import { InListPane } from '@/store/panes';

function RouteFrame({ children }: { children: ReactNode }) {
  const besideFront = use(InListPane) !== null;
  const shown = useIsFocused() || besideFront;
  const [front] = useSegments();
  const [wasLive, setWasLive] = useState(shown);
  const live = shown || (wasLive && (front === 'sheet' || front === 'log'));
  if (live !== wasLive) setWasLive(live);
  return <IsLive value={live}>{children}</IsLive>;
}

/** Only the tab in sight is the list, so the others' rows are not drawn again as items open. */
function TabFrame({ name, children }: { name: string; children: ReactNode }) {
  const list = use(InListPane);
  return (
    <InListPane value={list?.shownTab === name ? list : null}>
      <RouteFrame>{children}</RouteFrame>
    </InListPane>
  );
}

/** The stack's `screenLayout`. */
export const frameRoute = ({ children }: { children: ReactNode }) => (
  <RouteFrame>{children}</RouteFrame>
);

/** The tabs' `screenLayout`. */
export const frameTab = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <TabFrame name={route.name}>{children}</TabFrame>
);
