import { LANGUAGES, ownNameOf } from '../../constants/labels/languages';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { chooseLanguage, DEVICE_LANGUAGE, languageChoice } from '../../data/device/languageChoice';
import { useStore } from '../../hooks/useStore';
import { Card } from '../ui/Card';
import { Select } from '../ui/Select';

export function LanguageCard() {
  const { SETTINGS } = useWording();
  return (
    <Card>
      <Select
        label={SETTINGS.language}
        hint={SETTINGS.languageHint}
        options={[
          [DEVICE_LANGUAGE, SETTINGS.deviceLanguage],
          ...LANGUAGES.map((language) => [language, ownNameOf(language)]),
        ]}
        value={useStore(languageChoice)}
        onChange={(choice) => chooseLanguage(choice).catch(showFailure)}
      />
    </Card>
  );
}
