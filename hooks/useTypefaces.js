import { useFonts } from 'expo-font';
import { FONT_FILES } from '../theme/fontFiles';

/** Whether text can be drawn: a phone measures it once, with the font that it has at the time. */
export function useTypefaces() {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || Boolean(error);
}
