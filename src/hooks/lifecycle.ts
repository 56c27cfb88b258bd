/** Keeps the date, the sync loop and the queries in step with the device. */
import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncLoop, syncNow } from '@/commands/sync';
import { watchConnection } from '@/lib/network';
import { watchReminderTaps } from '@/lib/notifications';
import { refreshToday } from '@/store/today';

/** One long timer to midnight would miss a sleep or a change of zone. */
const DATE_CHECK_MS = 5000;

export function useDeviceEvents() {
  useEffect(() => {
    refreshToday();
    const timer = setInterval(refreshToday, DATE_CHECK_MS);
    const appState = AppState.addEventListener('change', (state) => {
      syncLoop()?.setActive(state === 'active');
      focusManager.setFocused(state === 'active');
      refreshToday();
    });
    // Losing the connection syncs too: the failure is what shows the banner.
    const stopConnection = watchConnection(() => void syncNow());
    const stopTaps = watchReminderTaps(() => router.dismissTo('/'));
    return () => {
      clearInterval(timer);
      appState.remove();
      stopConnection();
      stopTaps();
    };
  }, []);
}
