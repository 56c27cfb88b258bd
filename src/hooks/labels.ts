/** Queries for labels. */
import {
  hasLabels,
  readLabel,
  readLabelChoice,
  readLabelChoices,
  readLabels,
  readLabelsNamed,
} from '@/db/reads/labels';

import { usePagedRead, useRead } from './reads';

export const useHasLabels = () => useRead(['has labels'], hasLabels);

export const useLabels = (search: string) => usePagedRead('labels', search, readLabels);

export const useLabelChoices = (search: string) =>
  usePagedRead('label choices', search, readLabelChoices);

export const useLabelChoice = (id: string | undefined) =>
  useRead(['label choice', id], id ? (db) => readLabelChoice(db, id) : null);

export const useLabel = (id: string) => useRead(['label', id], (db) => readLabel(db, id));

export const useLabelsNamed = (name: string) =>
  useRead(['labels named', name], (db) => readLabelsNamed(db, name));
