/** Tells when the device's connection comes and goes. */
import NetInfo from '@react-native-community/netinfo';

/** Whether the server answers is the sync loop's to find out, so NetInfo pings nobody. */
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (onChange: (connected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
