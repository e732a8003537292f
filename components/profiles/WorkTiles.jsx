import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { missedLately } from '../../data/reads/overview';
import { openPage, openTab } from '../../hooks/navigation';
import { useHomeworkAhead } from '../../hooks/useHomework';
import { useIsKnown } from '../../hooks/useOverview';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { FigureTile, TileGrid } from '../ui/Tiles';
import { Group } from './Group';

export function WorkTiles() {
  const { OVERVIEW } = useWording();
  const today = useToday();
  const { colour, account } = useProfile();
  const ahead = useHomeworkAhead();
  const homework = ahead?.items.filter((item) => !item.isTest);
  const missed = useRead(missedLately, { today });
  const knowsHomework = useIsKnown('homework');
  const knowsMissed = useIsKnown('attendance', 'topics');
  // On a parent's device, a tick is not the child's doing.
  const ticked = account.role === 'student' ? homework?.filter((item) => item.isDone).length : 0;
  return (
    <Group title={OVERVIEW.now}>
      <TileGrid>
        <FigureTile
          title={OVERVIEW.homeworkDue}
          figure={homework && knowsHomework ? homework.length : OVERVIEW.unknown}
          tone={colour}
          detail={ticked > 0 && OVERVIEW.done(ticked)}
          detailAccent="good"
          onPress={() => openTab(PATHS.agenda('homework', ahead?.day ?? today))}
        />
        <FigureTile
          title={OVERVIEW.missedLately}
          figure={missed && knowsMissed ? missed.length : OVERVIEW.unknown}
          tone={colour}
          onPress={() => openPage(PATHS.missed())}
        />
      </TileGrid>
    </Group>
  );
}
