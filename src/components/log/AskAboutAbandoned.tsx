/** Asks before Quick log takes up an old draft, whose ticks and date would join the next pitch unseen. */
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { goBack } from '@/commands/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { CloseBar } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { useAbandonedOn, useForgetDrafts } from '@/hooks/drafts';
import { t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { takeSharedTexts } from '@/store/sharedTexts';
import { useToday } from '@/store/today';

export function AskAboutAbandoned({ children }: { children: ReactNode }) {
  const today = useToday();
  const day = useAbandonedOn();
  const forgetDrafts = useForgetDrafts();
  const [answered, setAnswered] = useState(false);
  if (!day || answered) return children;

  function startAfresh() {
    forgetDrafts();
    setAnswered(true);
  }

  function close() {
    // A share that went on waiting would open this screen again.
    takeSharedTexts();
    goBack();
  }

  return (
    <Screen header={<CloseBar title={t('Log pitch')} onClose={close} />}>
      <ScrollView>
        <EmptyState
          icon="time-outline"
          title={t('You left a pitch unsaved')}
          body={t('Last changed: {{day}}', { day: dayInSentence(day, today) })}
          action={{ label: t('Continue with it'), onPress: () => setAnswered(true) }}
          otherAction={{ label: t('Discard it and start afresh'), onPress: startAfresh }}
        />
      </ScrollView>
    </Screen>
  );
}
