/** Whether a screen's reads follow changes now, or wait until it comes back to the front. */
import { createContext } from 'react';

export const IsLive = createContext(true);
