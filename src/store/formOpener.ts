/** What the screen that opened a form hands to it, and wants to do with the row that it adds. */
import { create } from 'zustand';

export type OnAdded = (id: string) => void;

interface FormOpener {
  onAdded?: OnAdded;
  /** Not a route's parameter, which would show in the address bar and be decoded twice. */
  demoUrl?: string;
}

export const useFormOpener = create<FormOpener>(() => ({}));
