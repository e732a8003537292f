import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { Pill } from '../ui/Accented';
import { Row } from '../ui/Layout';

const styles = StyleSheet.create({ tags: { paddingTop: SPACE.xs } });

export const awayTag = ({ LESSONS }, lesson) =>
  lesson.away && [LESSONS.away(lesson), lesson.away === 'missed' ? 'bad' : 'gold'];

/** The tag of a note without its lesson. After "Clear cache" the lesson may well still exist. */
export function useOrphanTag() {
  const { LESSONS } = useWording();
  const health = useSectionHealth()?.topics;
  return health && [health.isDownloaded ? LESSONS.deleted : LESSONS.notDownloaded, 'neutral'];
}

/** What is special about a lesson. Each tag is `[text, accent]`. */
export function LessonTags({ tags }) {
  if (!tags.length) return null;
  return (
    <Row wraps gap="xs" style={styles.tags}>
      {tags.map(([text, accent]) => (
        <Pill key={text} accent={accent}>
          {text}
        </Pill>
      ))}
    </Row>
  );
}
