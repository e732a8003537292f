import { PATHS } from '../../constants/routes';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { appVersion } from '../../data/device/appVersion';
import { openPage } from '../../hooks/navigation';
import { useSetting } from '../../hooks/useStore';
import { AVERAGE_METHODS } from '../../utils/averages';
import { BackupCard } from '../backup/BackupCard';
import { StartPageChoice } from '../family/StartPage';
import { Page } from '../shell/Page';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Scroll } from '../ui/List';
import { Select } from '../ui/Select';
import { Meta } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ClearCacheCard } from './ClearCacheCard';
import { LanguageCard } from './LanguageCard';

export function SettingsPage() {
  const { PRIVACY, SETTINGS } = useWording();
  const { preferences, notifications } = useDiary();
  const change = (setting) => preferences.changeSettings(setting).catch(showFailure);
  return (
    <Page title={SETTINGS.title}>
      <Scroll>
        <LanguageCard />
        <Card>
          <Toggle
            label={SETTINGS.autoSync}
            hint={SETTINGS.autoSyncHint}
            isOn={useSetting('autoSync')}
            onChange={(autoSync) => change({ autoSync })}
          />
        </Card>
        <Card>
          <Select
            label={SETTINGS.averageMethod}
            hint={SETTINGS.methodHint}
            options={AVERAGE_METHODS.map((method) => [method, SETTINGS.methods[method]])}
            value={useSetting('averageMethod')}
            onChange={(averageMethod) => change({ averageMethod })}
          />
        </Card>
        <StartPageChoice />
        <BackupCard />
        <ClearCacheCard />
        <Card variant="low">
          <LinkRow
            isBare
            icon="privacy-tip"
            accent="neutral"
            title={PRIVACY.title}
            meta={SETTINGS.privacyHint}
            onPress={() => openPage(PATHS.privacy)}
          />
          <LinkRow
            isBare
            icon="notifications"
            accent="neutral"
            title={SETTINGS.testNotification}
            meta={SETTINGS.testNotificationHint}
            trailing={false}
            onPress={notifications.emitTestMessage}
          />
        </Card>
        <Meta centred>{SETTINGS.version(appVersion())}</Meta>
      </Scroll>
    </Page>
  );
}
