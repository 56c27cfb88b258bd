/** Surrounds each route. The one in front is live, and stays so while a form is open over it. */
import { useIsFocused, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { staysVisible } from '@/lib/stackPresentation';
import { IsLive } from '@/store/liveScreen';

function RouteFrame({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [front] = useSegments();
  const [wasLive, setWasLive] = useState(focused);
  const live = focused || (wasLive && (front === 'sheet' || front === 'log'));
  if (live !== wasLive) setWasLive(live);
  return (
    <View style={styles.frame} {...(live && front === 'sheet' && staysVisible)}>
      <IsLive value={live}>{children}</IsLive>
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const frameRoute = ({ children }: { children: ReactNode }) => (
  <RouteFrame>{children}</RouteFrame>
);

const styles = StyleSheet.create({ frame: { flex: 1 } });
