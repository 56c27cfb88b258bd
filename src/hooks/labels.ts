/** Queries for labels. */
import { readLabel, readLabelChoices, readLabels } from '@/db/reads/labels';

import { useRead } from './reads';

export const useLabels = () => useRead(['labels'], readLabels);

export const useLabelChoices = () => useRead(['label choices'], readLabelChoices);

export const useLabel = (id: string) => useRead(['label', id], (db) => readLabel(db, id));
