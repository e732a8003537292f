import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export const FONT_FILES = {
  DMSansRegular: DMSans_400Regular,
  DMSansBold: DMSans_700Bold,
  ...MaterialIcons.font,
};
