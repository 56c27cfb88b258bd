/** Pictures drawn from a name: a gradient square for a track, a circle for a label. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { initialsOf } from '@/domain/text';
import { decorativeText } from '@/lib/decorativeText';
import { coloursOf } from '@/theme/artwork';
import { corner, palette } from '@/theme/tokens';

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

export const TrackArtwork = ({
  id,
  title,
  size = 52,
}: {
  id: string;
  title: string;
  size?: number;
}) => (
  <LinearGradient
    colors={[coloursOf(id)[0], coloursOf(id)[1]]}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={[
      styles.picture,
      { width: size, height: size, borderRadius: size > 60 ? corner.md : corner.sm },
    ]}
  >
    <Initials name={title} size={size} />
  </LinearGradient>
);

export const LabelCircle = ({
  name,
  size = LABEL_CIRCLE_SIZE,
}: {
  name: string;
  size?: number;
}) => (
  <View style={[styles.picture, styles.circle, { width: size, height: size }]}>
    <Initials name={name} size={size} />
  </View>
);

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: corner.pill, backgroundColor: palette.control },
});
