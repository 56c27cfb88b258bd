/** The questions of an import. An answered one stays, so that its answer can be changed. */
import { useState } from 'react';
import { View } from 'react-native';

import { Card, Hint, SectionTitle } from '@/components/ui/blocks';
import { PillButton, TextButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { TextBox } from '@/components/ui/inputs';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { DATE_FIELDS, FIELD_NAMES, type SheetField } from '@/domain/sheets/headings';
import type { Answer, Question } from '@/domain/sheets/questions';
import { say, t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

import { MEANINGS, wordsFor } from './questionWords';

const QUESTIONS_AT_ONCE = 8;

interface MendProps {
  field: SheetField;
  text: string;
  mended: string | null;
  onMend: (value: string) => void;
}

function MendText({ field, text, mended, onMend }: MendProps) {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState(text);
  const name = say(FIELD_NAMES[field]);
  function done() {
    if (!typed.trim()) return;
    setOpen(false);
    onMend(typed.trim());
  }
  return (
    <>
      <Chip
        icon="create-outline"
        filled={!!mended}
        label={mended ?? t('Type it')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={name}
          onClose={() => setOpen(false)}
          footer={<PillButton label={t('Done')} disabled={!typed.trim()} onPress={done} />}
        >
          <TextBox
            autoFocus
            name={name}
            multiline={typed.includes('\n') || text.length > 200}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={done}
          />
        </Sheet>
      )}
    </>
  );
}

function MendDate({ field, mended, onMend }: MendProps) {
  const today = useToday();
  const label = mended ? shortDay(mended, today) : t('Choose a date');
  return (
    <DateField title={say(FIELD_NAMES[field])} label={label} value={mended} onChange={onMend} />
  );
}

const keyOf = (answer: Answer | undefined) =>
  typeof answer === 'object' ? `=${answer.value}` : answer;

function QuestionCard({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (answer: Answer) => void;
}) {
  const { answer, problem } = question;
  const { title, detail, choices } = wordsFor(question, useToday());
  const cell = question.kind === 'cell' && !MEANINGS[question.field] ? question : null;
  const Mend = cell && DATE_FIELDS.includes(cell.field) ? MendDate : MendText;
  return (
    <Card>
      <View role="group" aria-label={title}>
        <Words kind="label">{title}</Words>
        <Words kind="caption" tone={answer && !problem ? 'textSoft' : 'warning'}>
          {detail}
        </Words>
        <ChipWrap>
          {cell && (
            <Mend
              field={cell.field}
              text={cell.text}
              mended={typeof answer === 'object' ? answer.value : null}
              onMend={(value) => onAnswer({ value })}
            />
          )}
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              checked={keyOf(choice.answer) === keyOf(answer)}
              onPress={() => onAnswer(choice.answer)}
            />
          ))}
        </ChipWrap>
        <Hint text={problem && say(problem)} />
      </View>
    </Card>
  );
}

interface Props {
  questions: Question[];
  onAnswer: (id: string, answer: Answer) => void;
}

export function Questions({ questions, onAnswer }: Props) {
  const [shown, setShown] = useState(QUESTIONS_AT_ONCE);
  if (questions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('Questions')} />
      {questions.slice(0, shown).map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          onAnswer={(answer) => onAnswer(question.id, answer)}
        />
      ))}
      {questions.length > shown && (
        <TextButton
          label={t('{{count}} more questions', { count: questions.length - shown })}
          onPress={() => setShown(shown + QUESTIONS_AT_ONCE)}
        />
      )}
    </>
  );
}
