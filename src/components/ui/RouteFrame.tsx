/**
 * Surrounds each route. The one in front is live, and stays so while a form is open over it. So is
 * the list beside it in a wide window.
 */
import { useIsFocused, useSegments } from 'expo-router';
import { use, useState, type ReactNode } from 'react';

import { IsLive } from '@/store/liveScreen';
import { InListPane } from '@/store/panes';

function RouteFrame({ name, children }: { name: string; children: ReactNode }) {
  const besideFront = use(InListPane)?.shownTab === name;
  const shown = useIsFocused() || besideFront;
  const [front] = useSegments();
  const [wasLive, setWasLive] = useState(shown);
  const live = shown || (wasLive && (front === 'sheet' || front === 'log'));
  if (live !== wasLive) setWasLive(live);
  return <IsLive value={live}>{children}</IsLive>;
}

/** A navigator's `screenLayout`. */
export const frameRoute = (screen: { route: { name: string }; children: ReactNode }) => (
  <RouteFrame name={screen.route.name}>{screen.children}</RouteFrame>
);
