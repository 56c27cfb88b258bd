/** What the screen that opened a form wants to do with the row that the form adds. */
import { create } from 'zustand';

export type OnAdded = (id: string) => void;

export const useFormOpener = create<{ onAdded?: OnAdded }>(() => ({}));
