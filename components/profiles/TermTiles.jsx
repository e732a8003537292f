import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useTermLabels } from '../../hooks/useGrades';
import { levelOf } from '../../utils/marks';
import { FigureTile, TileGrid } from '../ui/Tiles';
import { Group } from './Group';

const accentOf = (change) => ({ 1: 'good', '-1': 'warning' })[Math.sign(change)] ?? 'neutral';

/** The overall average of each of `termAverages`, and how far it moved from the term before. */
export function TermTiles({ terms }) {
  const TERMS = useTermLabels();
  const { GRADES, OVERVIEW, averageText } = useWording();
  return (
    <Group title={OVERVIEW.terms}>
      <TileGrid>
        {terms.map(({ period, average, change }) => (
          <FigureTile
            key={period}
            columns={terms.length}
            title={TERMS.names[period]}
            figure={averageText(average)}
            tone={levelOf(average)}
            detail={change !== null && GRADES.trendFigure(change)}
            detailAccent={accentOf(change)}
            onPress={() => openPage(PATHS.marks(period))}
          />
        ))}
      </TileGrid>
    </Group>
  );
}
