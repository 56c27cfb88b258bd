/** The device's date, which moves on at midnight. */
import { create } from 'zustand';

import { dayOf, type Day } from '@/domain/days';

const useTodayStore = create<Day>(() => dayOf(new Date()));

export const useToday = () => useTodayStore();

export const refreshToday = () => useTodayStore.setState(dayOf(new Date()), true);
