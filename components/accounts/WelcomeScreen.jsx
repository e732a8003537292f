import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useAbout } from '../../hooks/useAbout';
import { RADIUS } from '../../theme/metrics';
import { RestoreButton } from '../backup/RestoreButton';
import { Centred } from '../shell/Centred';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Heading, Text } from '../ui/Text';

const useStyles = themedStyles((palette) => ({
  emblem: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.primary,
  },
}));

export function WelcomeScreen() {
  const { ACCOUNTS, COMMON, PRIVACY } = useWording();
  const { platform } = useAbout();
  return (
    <Centred>
      <Column centred gap="gutter">
        <View style={useStyles().emblem}>
          <Icon name="auto-stories" size="hero" tone="onPrimary" />
        </View>
        <Heading level={1} variant="title" centred>
          {COMMON.appName}
        </Heading>
        <Text variant="large" tone="secondary" centred>
          {ACCOUNTS.tagline}
        </Text>
      </Column>
      <Notice accent="violet">{ACCOUNTS.platformNote(platform)}</Notice>
      <Column gap="sm">
        <Button variant="filled" title={ACCOUNTS.add} onPress={() => openPage(PATHS.addAccount)} />
        <RestoreButton />
        <Button variant="plain" title={PRIVACY.title} onPress={() => openPage(PATHS.privacy)} />
      </Column>
    </Centred>
  );
}
