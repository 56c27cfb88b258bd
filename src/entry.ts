/** The app's first module. It runs before the router reads the address, and so could keep it. */
import 'expo-router/entry';

import { takeTextFromAddress } from '@/lib/incomingShare';
import { receiveText } from '@/store/sharedTexts';

receiveText(takeTextFromAddress());
