/** In a browser the router says that every inset is zero, so they are measured here. */
export { SafeAreaProvider as SafeAreas } from 'react-native-safe-area-context';
