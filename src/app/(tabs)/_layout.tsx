/** The five tabs. */
import { Tabs } from 'expo-router';
import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';

import { frameTab } from '@/components/ui/RouteFrame';
import { TabBar, TABS } from '@/components/ui/TabBar';
import { readCache } from '@/store/readCache';
import { useSyncStatus } from '@/store/syncStatus';

const PRELOAD_GAP_MS = 120;

/** The router would run each of these modules at its first tap, which would wait for that. */
const ROUTES = [
  () => Promise.all([import('../sheet/action'), import('../log')]),
  () => Promise.all([import('../pitch/[id]'), import('../track/[id]'), import('../label/[id]')]),
  () =>
    Promise.all([
      import('../sheet/pitch'),
      import('../sheet/track'),
      import('../sheet/version'),
      import('../sheet/label'),
    ]),
];

/** Tabs are drawn ahead of their first visit, one at a time so that taps and reads get in between. */
function usePreloadedCount() {
  const filled = useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null);
  const [count, setCount] = useState(1);
  useEffect(() => {
    if (!filled || count === TABS.length) return;
    const timer = setInterval(
      () => readCache.isFetching() || startTransition(() => setCount(count + 1)),
      PRELOAD_GAP_MS,
    );
    return () => clearInterval(timer);
  }, [filled, count]);
  // Pitches comes first, and the routes go with the other three.
  useEffect(() => void ROUTES[count - 3]?.(), [count]);
  return count;
}

/** The router draws all five tabs again whenever any route opens or closes, though none of them changed. */
const UntilTabsChange = memo(
  function UntilTabsChange(props: { state: object; preloaded: number; children: ReactNode }) {
    return props.children;
  },
  (before, now) => before.state === now.state && before.preloaded === now.preloaded,
);

export default function MainTabs() {
  const preloaded = usePreloadedCount();
  return (
    <Tabs
      layout={({ state, children }) => (
        <UntilTabsChange state={state} preloaded={preloaded}>
          {children}
        </UntilTabsChange>
      )}
      screenLayout={frameTab}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar current={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ name, title }, position) => (
        <Tabs.Screen key={name} name={name} options={{ title, lazy: position >= preloaded }} />
      ))}
    </Tabs>
  );
}
