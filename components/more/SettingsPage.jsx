import { SETTINGS } from '../../constants/labels/more';
import { useDiary } from '../../context/diary';
import { showToast, showFailure } from '../../context/toasts';
import { appVersion } from '../../data/device/appVersion';
import { useIsOffline, useSetting } from '../../hooks/useStore';
import { AVERAGE_METHODS } from '../../utils/averages';
import { Page } from '../shell/Page';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GuardedButton } from '../ui/GuardedButton';
import { Scroll } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Select } from '../ui/Select';
import { Meta } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const METHOD_OPTIONS = AVERAGE_METHODS.map((method) => [method, SETTINGS.methods[method]]);

function ClearCacheButton() {
  const { clearCache } = useDiary();
  const warning = useIsOffline() && (
    <Notice accent="bad" icon="cloud-off">
      {SETTINGS.clearOffline}
    </Notice>
  );
  return (
    <GuardedButton
      icon="delete"
      title={SETTINGS.clearCache}
      asks={{
        title: SETTINGS.clearTitle,
        message: SETTINGS.clearMessage,
        children: warning,
        confirmTitle: SETTINGS.clearConfirm,
        onConfirm: () => clearCache().then(() => showToast(SETTINGS.cleared)),
      }}
    />
  );
}

export function SettingsPage() {
  const { preferences, notifications } = useDiary();
  const change = (setting) => preferences.changeSettings(setting).catch(showFailure);
  return (
    <Page title={SETTINGS.title}>
      <Scroll>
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
            options={METHOD_OPTIONS}
            value={useSetting('averageMethod')}
            onChange={(averageMethod) => change({ averageMethod })}
          />
        </Card>
        <Card>
          <ClearCacheButton />
          <Meta>{SETTINGS.clearHint}</Meta>
        </Card>
        <Card>
          <Button
            icon="notifications"
            title={SETTINGS.testNotice}
            onPress={notifications.emitTestMessage}
          />
          <Meta>{SETTINGS.testNoticeHint}</Meta>
        </Card>
        <Meta centred>{SETTINGS.version(appVersion())}</Meta>
      </Scroll>
    </Page>
  );
}
