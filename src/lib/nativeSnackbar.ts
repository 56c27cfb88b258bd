/** The system-style snackbar, where the build has it. Expo Go does not, and importing it there throws. */
import { TurboModuleRegistry } from 'react-native';
import type * as Library from 'react-native-snackbar';

export const nativeSnackbar = TurboModuleRegistry.get('RNSnackbar')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('react-native-snackbar') as typeof Library).Snackbar
  : null;
