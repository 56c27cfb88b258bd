/** Starts the app behind the splash screen, and shows its children once it is ready. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { startApp } from '@/account/open';
import { reloadApp } from '@/account/window';
import { t } from '@/i18n';
import '@/lib/install';
import { useAccountStore } from '@/store/account';

import { Failure, Interruption } from './Interruption';

void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

export function Start({ children }: { children: ReactNode }) {
  const phase = useAccountStore((state) => state.phase);
  const startError = useAccountStore((state) => state.startError);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = (fontsLoaded || !!fontError) && (phase !== 'starting' || !!startError);

  useEffect(() => {
    if (useAccountStore.getState().phase === 'starting') void startApp();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (startError) return <Failure error={startError} onRetry={startApp} />;
  if (phase === 'started') return children;
  if (phase === 'waiting')
    return (
      <Interruption
        icon="browsers-outline"
        title={t('Taking over from your other tab…')}
        body={t('It is finishing what it was doing. If this takes long, close that tab.')}
      />
    );
  return (
    <Interruption
      icon="browsers-outline"
      title={t('The app is open in another tab')}
      body={t('It works in one tab at a time. Anything you had entered is kept.')}
      action={{ label: t('Use it here'), onPress: reloadApp }}
    />
  );
}
