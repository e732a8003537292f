import { useWording } from '../../context/language';
import { Page } from '../shell/Page';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { Heading, Text } from '../ui/Text';

const PARTS = [
  { name: 'kept', icon: 'smartphone' },
  { name: 'sent', icon: 'sync-lock' },
  { name: 'logged', icon: 'dns' },
  { name: 'copied', icon: 'share' },
  { name: 'erased', icon: 'delete' },
];

export function PrivacyPage() {
  const { PRIVACY } = useWording();
  return (
    <Page title={PRIVACY.title}>
      <Scroll>
        <Card variant="primary">
          <Text variant="heading" tone="onPrimaryContainer">
            {PRIVACY.summary}
          </Text>
        </Card>
        {PARTS.map(({ name, icon }) => (
          <Card key={name}>
            <Row>
              <Icon name={icon} tone="primary" />
              <Heading fills>{PRIVACY.parts[name].title}</Heading>
            </Row>
            <Text>{PRIVACY.parts[name].text}</Text>
          </Card>
        ))}
      </Scroll>
    </Page>
  );
}
