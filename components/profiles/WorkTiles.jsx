import { PATHS } from '../../constants/routes';
import { useLabels } from '../../context/language';
import { useProfile } from '../../context/profile';
import { workInHand } from '../../data/reads/overview';
import { openPage, openTab } from '../../hooks/navigation';
import { useIsKnown } from '../../hooks/useOverview';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { FigureTile, TileGrid } from '../ui/Tiles';
import { Group } from './Group';

export function WorkTiles() {
  const { OVERVIEW } = useLabels();
  const today = useToday();
  const { colour, account } = useProfile();
  const work = useRead(workInHand, { today });
  const knowsHomework = useIsKnown('homework');
  const knowsMissed = useIsKnown('attendance', 'topics');
  // On a parent's device, a tick is not the child's doing.
  const hasTicks = account.role === 'student' && work?.homeworkTicked > 0;
  return (
    <Group title={OVERVIEW.now}>
      <TileGrid>
        <FigureTile
          title={OVERVIEW.homeworkDue}
          figure={work && knowsHomework ? work.homeworkDue : OVERVIEW.unknown}
          tone={colour}
          detail={hasTicks && OVERVIEW.done(work.homeworkTicked)}
          detailAccent="good"
          onPress={() => openTab(PATHS.agenda('homework', today))}
        />
        <FigureTile
          title={OVERVIEW.missedLately}
          figure={work && knowsMissed ? work.missedLately : OVERVIEW.unknown}
          tone={colour}
          onPress={() => openPage(PATHS.missed())}
        />
      </TileGrid>
    </Group>
  );
}
