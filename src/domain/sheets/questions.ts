/** What an import cannot settle alone. Each is asked once, and its rows wait for the answer. */
import type { Phrase } from '../phrase';
import type { DateReadings } from './dates';
import type { SheetField } from './headings';

/**
 * A `value` is read as if the cell had held it. `keep` leaves a label or a row as it is, `note`
 * moves the cell into the note, and `unsent` takes the track and label without a pitch.
 */
export type Answer = { value: string } | 'keep' | 'note' | 'unsent' | 'skip';

export type Answers = Partial<Record<string, Answer>>;

export type Doubt =
  | { kind: 'dateOrder'; text: string; readings: DateReadings }
  | { kind: 'lookalike'; text: string; other: string }
  | { kind: 'surplus' | 'titleAbove'; text: string }
  | { kind: 'cell'; text: string; field: SheetField; cause: Phrase; otherwise?: 'note' | 'unsent' };

export type Question = Doubt & {
  id: string;
  rows: number[];
  answer: Answer | undefined;
  /** Why the value that was answered will not do either. */
  problem?: Phrase;
};

export function createQuestions(answers: Answers) {
  const asked = new Map<string, Question>();
  return {
    ask(id: string, doubt: Doubt, row: number): Question {
      const question = asked.get(id) ?? { ...doubt, id, rows: [], answer: answers[id] };
      asked.set(id, question);
      if (question.rows.at(-1) !== row) question.rows.push(row);
      return question;
    },
    all: () => [...asked.values()],
  };
}

export type Questions = ReturnType<typeof createQuestions>;
