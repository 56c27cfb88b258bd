/** A dot for each reply on a line of days, and a mark on the day of the chase. */
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOKS } from '@/components/pitches/StatusPill';
import { Words } from '@/components/ui/Words';
import type { FirstReply } from '@/domain/labelRecord';
import { t } from '@/i18n';
import { corner, palette, space } from '@/theme/tokens';

const DOT = 10;
/** The dots of one day pile up, each this far above the last. More than a pile holds would be hidden. */
const [RISE, PILE] = [6, 5];
const TICK_WIDTH = 40;
const SPOKEN_REPLIES = 12;

/** Takes replies quickest first. */
function piled(replies: FirstReply[]) {
  let level = 0;
  return replies.flatMap((reply, index) => {
    level = reply.days === replies[index - 1]?.days ? level + 1 : 0;
    return level < PILE ? { ...reply, level } : [];
  });
}

function inWords(days: number[], chase: number) {
  const all = days.length > SPOKEN_REPLIES ? `${days[0]}–${days.at(-1)}` : days.join(', ');
  return t('Replies after {{all}} days. You chase on day {{chase}}.', { all, chase });
}

export function ReplyPlot({ replies, chaseDays }: { replies: FirstReply[]; chaseDays: number }) {
  const days = replies.map((reply) => reply.days);
  const step = 5 * Math.ceil((Math.max(chaseDays, days.at(-1) ?? 0) + 1) / 15);
  const percentAt = (day: number) => (100 * day) / (3 * step);
  const at = (day: number) => ({ left: `${percentAt(day)}%` as const });
  const dots = piled(replies);
  const height = DOT + space.md + RISE * Math.max(...dots.map(({ level }) => level));
  // The mark's name runs towards the side that has room.
  const chase = percentAt(chaseDays);
  const beside =
    chase < 50
      ? ({ marginLeft: `${chase}%` } as const)
      : ({ marginRight: `${100 - chase}%`, textAlign: 'right' } as const);
  return (
    <View accessible role="img" aria-label={inWords(days, chaseDays)} style={styles.plot}>
      <Words kind="caption" tone="warning" maxFontSizeMultiplier={1.5} style={beside}>
        {t('you chase')}
      </Words>
      <View style={{ height }}>
        <View style={styles.axis} />
        <View style={[styles.chase, at(chaseDays)]} />
        {dots.map(({ days: day, status, level }) => (
          <View
            key={`${day} ${level}`}
            style={[
              styles.dot,
              at(day),
              { bottom: RISE * level, backgroundColor: palette[STATUS_LOOKS[status].tone] },
            ]}
          />
        ))}
      </View>
      <View style={styles.ticks}>
        {[0, step, 2 * step, 3 * step].map((day) => (
          <Words key={day} kind="caption" maxFontSizeMultiplier={1.5} style={styles.tick}>
            {day}
          </Words>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginHorizontal: space.sm, paddingTop: space.xs },
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: DOT / 2 - 1,
    height: 2,
    backgroundColor: palette.pressed,
  },
  chase: {
    position: 'absolute',
    top: 0,
    bottom: -space.xs,
    width: 1,
    backgroundColor: palette.warning,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: corner.pill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.card,
  },
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -TICK_WIDTH / 2,
    marginTop: space.sm,
  },
  tick: { width: TICK_WIDTH, textAlign: 'center' },
});
