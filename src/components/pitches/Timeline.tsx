/** A conversation's history, newest first, on one thread. Its edits are folded away. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showReplyForm } from '@/commands/sheets';
import { Card } from '@/components/ui/blocks';
import { IconButton, TextButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import type { HistoryEntry } from '@/domain/history';
import { useFirstFew } from '@/hooks/firstFew';
import { dotted, t } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { useToday } from '@/store/today';
import { palette, space } from '@/theme/tokens';

import { tell } from './historyWords';

const SCREENFUL = 7;

interface ThreadProps {
  entries: HistoryEntry[];
  /** Where there are several, each step says which version it is about. */
  namesVersions: boolean;
}

function Thread({ entries, namesVersions }: ThreadProps) {
  const today = useToday();
  const drawn = useFirstFew(entries, SCREENFUL);
  return (
    <View role="list">
      {drawn.map((entry, position) => {
        const { icon, tone, sentence, aside } = tell(entry, today, namesVersions);
        const day = entry.day ? dayAlone(entry.day, today) : t('Date unknown');
        return (
          <View key={entry.id} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <Icon name={icon} tone={tone} size={20} />
              {position < entries.length - 1 && <View style={styles.thread} />}
            </View>
            <View style={styles.story}>
              <View style={styles.head}>
                <View style={styles.lines}>
                  <Words kind="label">{sentence}</Words>
                  <Words kind="caption">{dotted(day, aside)}</Words>
                </View>
                {(entry.kind === 'response' || entry.kind === 'said') && (
                  <IconButton
                    icon="create-outline"
                    label={t('Correct: {{step}}', { step: dotted(sentence, day) })}
                    onPress={() => showReplyForm(entry.pitchId, entry.id)}
                  />
                )}
              </View>
              {!!entry.note && (
                <Card>
                  <Words selectable>{entry.note}</Words>
                </Card>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function Timeline({ history, edits }: { history: HistoryEntry[]; edits: HistoryEntry[] }) {
  const [unfolded, setUnfolded] = useState(false);
  const namesVersions = new Set(history.map(({ pitchId }) => pitchId)).size > 1;
  return (
    <>
      <Thread entries={history} namesVersions={namesVersions} />
      {edits.length > 0 && (
        <TextButton
          label={unfolded ? t('Hide edits') : t('Show {{count}} edits', { count: edits.length })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && edits.length > 0 && <Thread entries={edits} namesVersions={namesVersions} />}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: palette.control },
  story: { flex: 1, paddingBottom: space.md },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  lines: { flex: 1, gap: 2 },
});
