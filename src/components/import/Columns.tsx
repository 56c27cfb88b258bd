/** Each column of the sheet with its first values, and what it is taken for. */
import { SectionTitle } from '@/components/ui/blocks';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { withoutPagePath } from '@/domain/sheets/cells';
import { samplesOf, type ColumnUse } from '@/domain/sheets/columns';
import { dateReadings, type DateOrder } from '@/domain/sheets/dates';
import { DATE_FIELDS, FIELD_NAMES, type SheetField } from '@/domain/sheets/headings';
import { cleanLine } from '@/domain/text';
import type { SheetImport } from '@/hooks/sheetImport';
import { say, t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

const USES: { value: ColumnUse; label: string }[] = [
  { value: 'skip', label: t('Skip') },
  { value: 'extra', label: t('Into the note') },
  ...(Object.keys(FIELD_NAMES) as SheetField[]).map((value) => ({
    value,
    label: say(FIELD_NAMES[value]),
  })),
  { value: 'outcome', label: t('Marks a status') },
];

export function Columns({ sheet, order }: { sheet: SheetImport; order: DateOrder | null }) {
  const { table, uses, setUse } = sheet;
  const today = useToday();

  function exampleOf(texts: string[], use: ColumnUse) {
    const [text = ''] = texts;
    const day =
      order && DATE_FIELDS.includes(use as SheetField) && dateReadings(text, table.from1904)[order];
    if (day) return t('{{text}} is {{day}}', { text, day: shortDay(day, today) });
    return cleanLine(withoutPagePath([...new Set(texts)].slice(0, 3).join(', ')));
  }

  return (
    <>
      <SectionTitle title={t('Columns')} />
      {uses.map((use, column) => {
        const texts = samplesOf(table, column).map(({ text }) => text);
        if (texts.length === 0) return null;
        const name = table.headings[column] || t('Column {{number}}', { number: column + 1 });
        return (
          <Row
            key={column}
            title={name}
            controls={
              <ChoiceChip
                name={name}
                value={use}
                choices={USES}
                onChange={(to) => setUse(column, to)}
              />
            }
          >
            <Words kind="caption" numberOfLines={1}>
              {exampleOf(texts, use)}
            </Words>
          </Row>
        );
      })}
    </>
  );
}
