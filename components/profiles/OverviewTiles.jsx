import { averageText } from '../../constants/labels/grades';
import { PROFILES } from '../../constants/labels/profiles';
import { PATHS } from '../../constants/routes';
import { useProfile } from '../../context/profile';
import { openPage, openTab } from '../../hooks/navigation';
import { useToday } from '../../hooks/useToday';
import { SectionNotices } from '../status/SectionNotices';
import { FigureTile, TileGrid } from '../ui/Tiles';

export function OverviewTiles({ overview, mean, health }) {
  const today = useToday();
  // On a parent's device, a tick is not the child's doing.
  const ownsTicks = useProfile().account.role === 'student';
  // Zero would be a claim about a section that has not been downloaded.
  const known = (figure, ...sections) =>
    sections.every((section) => health[section].isDownloaded) ? figure : PROFILES.unknown;
  return (
    <>
      <SectionNotices isInline section="grades" />
      <TileGrid>
        <FigureTile
          figure={averageText(mean)}
          title={PROFILES.mean}
          onPress={() => openTab(PATHS.grades)}
        />
        <FigureTile
          figure={known(overview.homeworkDue, 'homework')}
          title={PROFILES.homeworkDue}
          detail={
            ownsTicks && overview.homeworkTicked > 0 && PROFILES.done(overview.homeworkTicked)
          }
          detailAccent="good"
          onPress={() => openTab(PATHS.agenda('homework', today))}
        />
        <FigureTile
          figure={known(overview.daysAbsent, 'attendance')}
          title={PROFILES.daysAbsent}
          detail={overview.toJustify > 0 && PROFILES.toJustify(overview.toJustify)}
          onPress={() => openTab(PATHS.attendance)}
        />
        <FigureTile
          figure={known(overview.missedLately, 'attendance', 'topics')}
          title={PROFILES.missedLately}
          onPress={() => openPage(PATHS.missed())}
        />
      </TileGrid>
    </>
  );
}
