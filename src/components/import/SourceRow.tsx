/** Which file is being imported, and which of its sheets. */
import type { SheetSource } from '@/account/spreadsheets';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Table } from '@/domain/sheets/table';
import { dotted, t } from '@/i18n';

interface Props {
  source: SheetSource;
  table: Table;
  onSheet: (at: number) => void;
  onChange: () => void;
}

const sheetName = ({ name }: Table) => (name ? t('Sheet “{{name}}”', { name }) : '');

export const SourceRow = ({ source: { name, tables }, table, onSheet, onChange }: Props) => (
  <>
    <Row
      leading={<Icon name="document-text-outline" size={24} />}
      title={name}
      subtitle={dotted(
        tables.length === 1 && sheetName(table),
        t('{{count}} rows', { count: table.rows.length }),
      )}
      controls={<Chip label={t('Change')} onPress={onChange} />}
    />
    {tables.length > 1 && (
      <ChipWrap>
        <ChoiceChip
          name={t('Sheet to import')}
          value={tables.indexOf(table)}
          choices={tables.map((each, value) => ({ value, label: sheetName(each) }))}
          onChange={onSheet}
        />
      </ChipWrap>
    )}
  </>
);
