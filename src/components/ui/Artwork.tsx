/** Pictures tinted by an id: a square for a track, a collage for a send, a circle for a label. */
import { StyleSheet, View, type ViewProps } from 'react-native';

import { initialsOf } from '@/domain/text';
import { decorativeText } from '@/lib/decorativeText';
import { Gradient } from '@/lib/Gradient';
import { coloursOf } from '@/theme/artwork';
import { corner } from '@/theme/tokens';

import { Words } from './Words';

export const LABEL_CIRCLE_SIZE = 40;

const Initials = ({ name, size }: { name: string; size: number }) => (
  <Words
    kind="title"
    aria-hidden
    allowFontScaling={false}
    style={{ fontSize: size / 3, lineHeight: size / 2 }}
    {...decorativeText(initialsOf(name))}
  />
);

const Tint = ({ id, ...view }: ViewProps & { id: string }) => (
  <Gradient colours={[coloursOf(id)[0], coloursOf(id)[1]]} towards="bottom right" {...view} />
);

export const TrackArtwork = ({
  id,
  title,
  size = 52,
}: {
  id: string;
  title: string;
  size?: number;
}) => (
  <Tint
    id={id}
    style={[
      styles.picture,
      { width: size, height: size, borderRadius: size > 60 ? corner.md : corner.sm },
    ]}
  >
    <Initials name={title} size={size} />
  </Tint>
);

interface SendProps {
  tracks: { id: string; title: string }[];
  size?: number;
}

/** The colours of up to four tracks. The first takes the left half unless there are four. */
export function SendArtwork({ tracks, size = 52 }: SendProps) {
  const [first] = tracks;
  if (tracks.length < 2) return first && <TrackArtwork {...first} size={size} />;
  const leftCount = tracks.length < 4 ? 1 : 2;
  return (
    <View style={[styles.collage, { width: size, height: size }]}>
      {[tracks.slice(0, leftCount), tracks.slice(leftCount, 4)].map((half, side) => (
        <View key={side} style={styles.part}>
          {half.map(({ id }, position) => (
            <Tint key={position} id={id} style={styles.part} />
          ))}
        </View>
      ))}
    </View>
  );
}

export const LabelCircle = ({
  id,
  name,
  size = LABEL_CIRCLE_SIZE,
}: {
  id: string;
  name: string;
  size?: number;
}) => (
  <Tint id={id} style={[styles.picture, styles.circle, { width: size, height: size }]}>
    <Initials name={name} size={size} />
  </Tint>
);

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: corner.pill },
  collage: { flexDirection: 'row', overflow: 'hidden', borderRadius: corner.sm },
  part: { flex: 1 },
});
