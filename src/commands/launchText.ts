/** Importing this moves the text of `/log?text=…` from the address to where it waits for Quick log. */
import { takeTextFromAddress } from '@/lib/incomingShare';
import { receiveText } from '@/store/sharedTexts';

receiveText(takeTextFromAddress());
