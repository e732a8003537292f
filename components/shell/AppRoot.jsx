import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppearanceProvider, themedStyles } from '../../context/appearance';
import { DiaryProvider } from '../../context/diary';
import { LanguageProvider } from '../../context/language';
import { languageChoice } from '../../data/device/languageChoice';
import { useOpenedDiary } from '../../hooks/useOpenedDiary';
import { useStore } from '../../hooks/useStore';
import { useTypefaces } from '../../hooks/useTypefaces';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { FilePreview } from '../documents/FilePreview';
import { Navigator } from './Navigator';
import { OpeningProblem } from './OpeningProblem';
import { Toasts } from './Toasts';

SplashScreen.preventAutoHideAsync();

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));

function Frame() {
  const styles = useStyles();
  const opened = useOpenedDiary();
  const { diary, queries, errorCode, isInOtherTab } = opened;
  const knowsLanguage = useStore(languageChoice, Boolean);
  const isReady = useTypefaces() && knowsLanguage && Boolean(diary || errorCode || isInOtherTab);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <View role="main" style={styles.page}>
      <StatusBar style="auto" />
      {isReady && (
        <View style={styles.column}>
          {diary ? (
            <DiaryProvider diary={diary} queries={queries}>
              <Navigator />
              <FilePreview />
            </DiaryProvider>
          ) : (
            <OpeningProblem {...opened} />
          )}
          <Toasts />
        </View>
      )}
    </View>
  );
}

export function AppRoot() {
  return (
    <AppearanceProvider>
      <LanguageProvider>
        <Frame />
      </LanguageProvider>
    </AppearanceProvider>
  );
}
