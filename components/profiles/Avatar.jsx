import { Image, Platform, StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../../context/appearance';
import { usePhoto } from '../../hooks/usePhoto';
import { TYPEFACE } from '../../theme/typography';
import { displayName, initialsOf } from '../../utils/profiles';

const SIZES = { small: 32, usual: 40, large: 100 };

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
});

// In a browser the page's style draws the initials, so that they are no part of a button's words.
const drawn = (initials) =>
  Platform.OS === 'web' ? { dataSet: { initials } } : { children: initials };

function Photo({ profile }) {
  const uri = usePhoto(profile);
  return uri ? <Image source={{ uri }} style={styles.photo} /> : null;
}

/** Initials in the student's colour, or the photo in a ring of it. The name is always beside it. */
export function Avatar({ profile, size = 'usual' }) {
  const { ink, tint } = usePalette().accents[profile.colour];
  const width = SIZES[size];
  const disc = {
    width,
    height: width,
    borderRadius: width,
    backgroundColor: tint,
    borderColor: ink,
  };
  const letters = { color: ink, fontFamily: TYPEFACE.bold, fontSize: width * 0.36 };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <Text allowFontScaling={false} style={letters} {...drawn(initialsOf(displayName(profile)))} />
      {profile.photoPath && <Photo key={profile.photoPath} profile={profile} />}
    </View>
  );
}
