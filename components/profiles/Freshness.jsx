import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { canSync } from '../../utils/profiles';
import { useAgeText } from '../status/Banners';
import { useRetryAction } from '../status/StaleNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Meta, Text } from '../ui/Text';
import { Group } from './Group';

const isWanting = ({ errorCode, isDownloaded, skippedCount }) =>
  Boolean(errorCode) || !isDownloaded || skippedCount > 0;

function WantingSection({ section, health: { errorCode, errorField, skippedCount } }) {
  const { OVERVIEW, SECTION_TITLES, STATUS } = useWording();
  const retry = useRetryAction(section);
  const canRetry = canSync(useProfile()) && Boolean(errorCode);
  return (
    <Row>
      <Column fills>
        <Text variant="strong">{SECTION_TITLES[section]}</Text>
        <Meta>{useAgeText(section)}</Meta>
        <Meta tone="bad">{errorCode && STATUS.staleReason(errorCode, errorField)}</Meta>
        <Meta tone="warning">{skippedCount > 0 && OVERVIEW.skipped(skippedCount)}</Meta>
      </Column>
      {canRetry && <Button variant="plain" {...retry} />}
    </Row>
  );
}

/** One line with the age of the oldest section, unless some are stale, missing or incomplete. */
export function Freshness() {
  const { OVERVIEW } = useWording();
  const health = useSectionHealth();
  const wanting = Object.entries(health ?? {}).filter(([, each]) => isWanting(each));
  const age = useAgeText(undefined, (at, today) => at && OVERVIEW.allUpdated(at, today));
  if (!wanting.length) return <Meta centred>{age}</Meta>;
  return (
    <Group title={OVERVIEW.notUpToDate}>
      <Card>
        {wanting.map(([section, each]) => (
          <WantingSection key={section} section={section} health={each} />
        ))}
      </Card>
    </Group>
  );
}
