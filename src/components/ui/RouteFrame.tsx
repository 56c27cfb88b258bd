/** Surrounds each route, and tells its reads whether it is in sight. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InSight, useRouteInSight } from '@/hooks/inSight';
import { staysVisible } from '@/lib/stackPresentation';

function RouteFrame({ children }: { children: ReactNode }) {
  const inSight = useRouteInSight();
  return (
    <View style={styles.frame} {...(inSight && staysVisible)}>
      <InSight value={inSight}>{children}</InSight>
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const frameRoute = ({ children }: { children: ReactNode }) => (
  <RouteFrame>{children}</RouteFrame>
);

const styles = StyleSheet.create({ frame: { flex: 1 } });
