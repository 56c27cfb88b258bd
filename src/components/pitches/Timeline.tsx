/** A pitch's history, newest first, on one thread. */
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/blocks';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import type { HistoryEntry } from '@/domain/history';
import { dotted } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { useToday } from '@/store/today';
import { palette, space } from '@/theme/tokens';

import { tell } from './historyWords';

export function Timeline({ history }: { history: HistoryEntry[] }) {
  const today = useToday();
  return (
    <View role="list">
      {history.map((entry, position) => {
        const { icon, tone, sentence, aside } = tell(entry, today);
        return (
          <View key={entry.id} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <Icon name={icon} tone={tone} size={20} />
              {position < history.length - 1 && <View style={styles.thread} />}
            </View>
            <View style={styles.story}>
              <Words kind="label">{sentence}</Words>
              <Words kind="caption">{dotted(dayAlone(entry.day, today), aside)}</Words>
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

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: palette.control },
  story: { flex: 1, gap: 2, paddingBottom: space.md },
});
