import { SECTION_TITLES } from '../../constants/labels/common';
import { FAILURES } from '../../constants/labels/failures';
import { DataAge } from '../status/Banners';
import { useRetryAction } from '../status/StaleNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';

function SectionAge({ section, errorCode }) {
  const retry = useRetryAction(section);
  return (
    <Row>
      <Column fills>
        <Text variant="strong">{SECTION_TITLES[section]}</Text>
        <DataAge section={section} />
        <Meta tone="bad">{FAILURES[errorCode]}</Meta>
      </Column>
      {errorCode && <Button variant="plain" {...retry} />}
    </Row>
  );
}

export function SectionAges({ health }) {
  return (
    <Card>
      {Object.entries(health).map(([section, { errorCode }]) => (
        <SectionAge key={section} section={section} errorCode={errorCode} />
      ))}
    </Card>
  );
}
