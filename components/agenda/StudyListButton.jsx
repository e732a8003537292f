import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useTodayInYear } from '../../hooks/useTodayInYear';
import { SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -SPACE.md, marginVertical: -SPACE.xs },
});

/** Shows only for a test that is still to come: the list is of what has been taught lately. */
export function StudyListButton({ homework: { isTest, dueOn, subjectKey, subject } }) {
  const { TESTS } = useWording();
  const today = useTodayInYear();
  if (!isTest || !subjectKey || !today || (dueOn && dueOn < today)) return null;
  return (
    <Button
      variant="plain"
      icon="checklist"
      title={TESTS.studyList}
      label={TESTS.studyListOf(subject)}
      onPress={() => openPage(PATHS.revise(subjectKey))}
      style={styles.button}
    />
  );
}
