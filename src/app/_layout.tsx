/** The root: starts the app, guards the routes, and hosts the questions and messages. */
import { useIsFetching } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { readQuickLogAhead } from '@/commands/reads';
import { AppFrame } from '@/components/account/AppFrame';
import { Failure } from '@/components/account/Interruption';
import { Start } from '@/components/account/Start';
import { SyncBanner } from '@/components/account/SyncBanner';
import { SharedTextOpener } from '@/components/log/SharedTexts';
import { resetIsNoVisit } from '@/components/panes/listBeneath';
import { inPanes } from '@/components/panes/Panes';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { frameRoute } from '@/components/ui/RouteFrame';
import { DEFAULT_FOLLOW_UP_DAYS } from '@/domain/rows';
import { useDeviceEvents } from '@/hooks/lifecycle';
import { DefaultDays, useProfile } from '@/hooks/profile';
import { useReminders } from '@/hooks/reminders';
import { useShortcuts } from '@/hooks/shortcuts';
import { HAS_PANES } from '@/lib/panes';
import { HAS_SHORTCUTS } from '@/lib/shortcuts';
import { useAccountStore } from '@/store/account';
import { readCache } from '@/store/readCache';

const SHEETS = ['track', 'version', 'label', 'pitch', 'reply', 'follow-up-days', 'action'];

/** A sheet draws and animates itself above the stack. iOS would put an uncontained modal over it. */
const OVER_THE_SCREEN = { presentation: 'containedTransparentModal', animation: 'none' } as const;

const IN_PANES = { layout: inPanes, UNSTABLE_router: resetIsNoVisit };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppFrame>
      <Failure error={error} onRetry={() => readCache.resetQueries().then(retry)} />
    </AppFrame>
  );
}

/** A component of its own, so that its reads do not redraw the routes. */
function Reminders() {
  useReminders();
  return null;
}

/** Quick log is one tap away from everywhere, so it is read whenever no screen is reading. */
function QuickLogReadAhead() {
  const isReading = useIsFetching() > 0;
  // The screens that are drawn with this have started their reads since it counted.
  useEffect(() => void (readCache.isFetching() || readQuickLogAhead()), [isReading]);
  return null;
}

function Shortcuts() {
  useShortcuts();
  return null;
}

function WithDefaultDays({ children }: { children: ReactNode }) {
  const days = useProfile()?.defaultFollowUpDays ?? DEFAULT_FOLLOW_UP_DAYS;
  return <DefaultDays value={days}>{children}</DefaultDays>;
}

function Routes() {
  const signedIn = useAccountStore(({ account }) => account !== null);
  useDeviceEvents();
  return (
    <WithDefaultDays>
      <SyncBanner>
        <Stack
          {...(HAS_PANES && IN_PANES)}
          screenLayout={frameRoute}
          screenOptions={{ headerShown: false, presentation: 'card' }}
        >
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="log" options={{ animation: 'slide_from_bottom' }} />
            <Stack.Screen name="import" options={{ animation: 'slide_from_bottom' }} />
            <Stack.Screen name="pitch/[id]" />
            <Stack.Screen name="track/[id]" />
            <Stack.Screen name="label/[id]" />
            {SHEETS.map((name) => (
              <Stack.Screen key={name} name={`sheet/${name}`} options={OVER_THE_SCREEN} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Screen name="signed-in" options={{ animation: 'none' }} />
        </Stack>
      </SyncBanner>
      <NoticeHost />
      <ConfirmHost />
      <Reminders />
      {signedIn && <QuickLogReadAhead />}
      <SharedTextOpener />
      {HAS_SHORTCUTS && signedIn && <Shortcuts />}
    </WithDefaultDays>
  );
}

export default function AppRoot() {
  return (
    <AppFrame>
      <Start>
        <Routes />
      </Start>
    </AppFrame>
  );
}
