import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { setDone } from '../../data/db/homework';
import { openPage } from '../../hooks/navigation';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { accessibleName, metaLine } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { GlyphButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Highlighted, LinkedText } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

const useStyles = themedStyles((palette) => ({
  card: {
    alignItems: 'flex-start',
    gap: 0,
    padding: SPACE.hair,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  own: { backgroundColor: palette.page, borderStyle: 'dashed', borderColor: palette.hairline },
  test: { borderColor: palette.accents.orange.ink },
  sought: { borderColor: palette.primary },
  words: { paddingTop: SPACE.md, paddingBottom: SPACE.sm, paddingRight: SPACE.md },
  top: { paddingRight: TOUCH_TARGET - SPACE.md, rowGap: SPACE.hair },
  subject: { flexShrink: 1 },
  // In the corner, so that the text below has the card's whole width.
  corner: { position: 'absolute', top: 0, right: 0 },
  done: { textDecorationLine: 'line-through' },
}));

function DetailsButton({ homework: { key, text, isOwn } }) {
  const { HOMEWORK } = useWording();
  return (
    <GlyphButton
      icon={isOwn ? 'edit' : 'more-horiz'}
      tone="secondary"
      label={isOwn ? HOMEWORK.edit(text) : HOMEWORK.options(text)}
      onPress={() => openPage(isOwn ? PATHS.task({ key }) : PATHS.homework(key))}
    />
  );
}

/**
 * A school's entry, or the user's own task. Away from Agenda no heading gives the due day, so
 * `showsDueDay` adds it. `isNew` may outlast the item's own, for as long as its screen is open.
 * A search passes the `words` to mark.
 */
export function HomeworkCard(props) {
  const { AGENDA, HOMEWORK } = useWording();
  const { homework, showsDueDay, remark, words, isSought, isOnOwnPage, children } = props;
  const isNew = props.isNew ?? homework.isNew;
  const { key, subject, subjectKey, text, assignedOn, isOwn, isTest, isInferred } = homework;
  const styles = useStyles();
  const { isPast } = useProfile();
  const save = useWrite(setDone);
  const [isDone, toggle] = useInstantToggle(key, homework.isDone, (isOn) =>
    save({ key, isOwn, isOn }),
  );
  const Words = words ? Highlighted : LinkedText;
  const looks = [isOwn && styles.own, isTest && styles.test, isSought && styles.sought];
  return (
    <Card row style={[styles.card, looks]}>
      <Tick
        label={accessibleName(text, subject, AGENDA.due(homework))}
        isChecked={isDone}
        onToggle={toggle}
        disabled={isPast}
      />
      <Column fills style={styles.words}>
        <Row wraps gap="sm" style={styles.top}>
          {(subject || !isOwn) && (
            <Highlighted
              variant="strong"
              tone={subjectLook(subjectKey).accent}
              words={words}
              style={styles.subject}
            >
              {subject ?? AGENDA.noSubject}
            </Highlighted>
          )}
          {isTest && <Pill accent="orange">{HOMEWORK.test}</Pill>}
          {isOwn && <Pill>{HOMEWORK.own}</Pill>}
          {isNew && (
            <Pill accent="violet">{homework.changedAt ? HOMEWORK.isChanged : HOMEWORK.isNew}</Pill>
          )}
        </Row>
        <Words
          {...(words && { words })}
          tone={isDone ? 'secondary' : 'text'}
          style={isDone && styles.done}
        >
          {text}
        </Words>
        {showsDueDay ? (
          <Text tone="secondary">{metaLine(AGENDA.due(homework), remark)}</Text>
        ) : (
          <Meta>
            {metaLine(
              assignedOn && AGENDA.setOn(assignedOn),
              isInferred && HOMEWORK.inferred,
              homework.isSubjectGuessed && HOMEWORK.subjectGuessed,
            )}
          </Meta>
        )}
        {children}
      </Column>
      {!isPast && !isOnOwnPage && (
        <View style={styles.corner}>
          <DetailsButton homework={homework} />
        </View>
      )}
    </Card>
  );
}
