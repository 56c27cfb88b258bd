/** The five tabs. */
import { Tabs } from 'expo-router';
import { useEffect, useState } from 'react';

import { frameTab } from '@/components/ui/RouteFrame';
import { TabBar, TABS } from '@/components/ui/TabBar';
import { useSyncStatus } from '@/store/syncStatus';

const PRELOAD_GAP_MS = 120;

/** Tabs are drawn ahead of their first visit, one at a time so that taps get in between. */
function usePreloadedCount() {
  const filled = useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!filled || count === TABS.length) return;
    const timer = setTimeout(() => setCount(count + 1), PRELOAD_GAP_MS);
    return () => clearTimeout(timer);
  }, [filled, count]);
  return count;
}

export default function MainTabs() {
  const preloaded = usePreloadedCount();
  return (
    <Tabs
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
