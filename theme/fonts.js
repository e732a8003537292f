import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { loadAsync } from 'expo-font';
import iconFont from '../generated/icons.ttf';

export const loadFonts = () =>
  loadAsync({ DMSansRegular: DMSans_400Regular, DMSansBold: DMSans_700Bold, DiaryIcons: iconFont });
