/** One table's preview, with its questions and columns, and then its result. */
import type { ReactNode } from 'react';

import { Hint } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { SwitchRow } from '@/components/ui/inputs';
import { OLD_AFTER_DAYS, type Review } from '@/domain/sheets/review';
import type { Table } from '@/domain/sheets/table';
import { useSheetImport, type SheetImport } from '@/hooks/sheetImport';
import { dotted, t } from '@/i18n';
import { useSyncStatus } from '@/store/syncStatus';

import { Columns } from './Columns';
import { Figures } from './Figures';
import { ImportPage } from './ImportPage';
import { ImportResult } from './ImportResult';
import { PreviewRows } from './PreviewRows';
import { Questions } from './Questions';

/** Null when there is nothing to save. */
function importLabel({ pitches, tracks, labels, parents }: Review) {
  if (pitches.length > 0) return t('Import {{count}} pitches', { count: pitches.length });
  if (tracks > 0) return t('Import {{count}} tracks', { count: tracks });
  if (labels > 0) return t('Import {{count}} labels', { count: labels });
  return parents.length > 0 ? t('Import the details') : null;
}

function Footer({
  sheet: { progress, problem, start },
  review,
}: {
  sheet: SheetImport;
  review: Review;
}) {
  // Until the first sync ends, a row that looks new may only be on its way.
  const isSynced = !!useSyncStatus().lastSyncAt;
  const label = importLabel(review);
  const { waiting } = review;
  if (progress !== null) {
    const working = dotted(t('Working…'), `${Math.round(progress * 100)}%`);
    return <PillButton busy label={working} onPress={() => {}} />;
  }
  return (
    <>
      <Hint
        text={problem ?? (isSynced ? null : t('Wait for the first sync to finish, then import.'))}
      />
      {!!label && waiting > 0 && (
        <Hint
          tone="warning"
          text={t('{{count}} rows stay out until you answer.', { count: waiting })}
        />
      )}
      <PillButton
        label={label ?? (waiting > 0 ? t('Answer to import') : t('Nothing new to import'))}
        disabled={!label || !isSynced}
        onPress={start}
      />
    </>
  );
}

export function TableImport({ table, children }: { table: Table; children: ReactNode }) {
  const sheet = useSheetImport(table);
  const { review, imported } = sheet;
  if (imported) return <ImportResult {...imported} onUndone={sheet.backToPreview} />;
  if (!review) return <ImportPage>{children}</ImportPage>;
  return (
    <ImportPage unsaved={sheet.hasAnswers} footer={<Footer sheet={sheet} review={review} />}>
      {children}
      <Figures review={review} />
      {!review.hasNames && (
        <Hint tone="warning" text={t('Choose which column holds the track or the label.')} />
      )}
      {review.old > 0 && (
        <SwitchRow
          label={t('Close {{count}} old pitches', { count: review.old })}
          detail={t('Pending for over {{days}} days becomes No Response, and stays off Today.', {
            days: OLD_AFTER_DAYS,
          })}
          value={sheet.closeOld}
          onChange={sheet.setCloseOld}
        />
      )}
      <Questions questions={review.questions} onAnswer={sheet.answer} />
      <Columns sheet={sheet} order={review.order} />
      <PreviewRows pitches={review.pitches} />
    </ImportPage>
  );
}
