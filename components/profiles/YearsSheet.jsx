import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { goBack, useChooseProfile } from '../../hooks/navigation';
import { useHousehold } from '../../hooks/useStore';
import { TOUCH_TARGET } from '../../theme/metrics';
import { accessibleName, metaLine } from '../../utils/phrases';
import { yearsOf } from '../../utils/profiles';
import { removalQuestion } from '../accounts/removalQuestion';
import { GlyphButton } from '../ui/Button';
import { Confirmation } from '../ui/Confirmation';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Meta } from '../ui/Text';

// As wide as the delete button, so that the two line up.
const styles = StyleSheet.create({ check: { width: TOUCH_TARGET } });

const titleOf = ({ PROFILES }, year) => year.schoolYear ?? PROFILES.unnamedYear;

function YearChoice({ year, isActive, onDelete }) {
  const labels = useWording();
  const { PROFILES } = labels;
  const title = titleOf(labels, year);
  const meta = metaLine(year.className, year.isPast ? PROFILES.past : PROFILES.current);
  const choose = useChooseProfile(year.id);
  return (
    <Row gap="xs">
      <Column fills>
        <LinkRow
          isBare
          icon={year.isPast ? 'history' : 'school'}
          accent={year.isPast ? 'gold' : year.colour}
          title={title}
          meta={meta}
          label={accessibleName(title, meta, isActive && PROFILES.active)}
          trailing={
            <Column centred style={styles.check}>
              {isActive && <Icon name="check-circle" tone="primary" />}
            </Column>
          }
          onPress={choose}
        />
      </Column>
      {year.isPast && (
        <GlyphButton icon="delete" label={PROFILES.deleteYear(title)} onPress={onDelete} />
      )}
    </Row>
  );
}

export function YearsSheet() {
  const labels = useWording();
  const { ACCOUNTS, PROFILES, SHELL } = labels;
  const active = useProfile();
  const { profiles } = useHousehold();
  const years = yearsOf(profiles, active);
  const { accounts } = useDiary();
  const [doomed, setDoomed] = useState(null);
  // In place of the sheet: of two dialogs at once, a browser's screen reader is told of one.
  if (doomed) {
    return (
      <Confirmation
        {...removalQuestion(labels, profiles, { profileId: doomed.id })}
        title={PROFILES.deleteYearTitle(titleOf(labels, doomed))}
        confirmTitle={ACCOUNTS.deleteConfirm}
        onConfirm={() => accounts.deleteProfile(doomed.id)}
        onClose={() => setDoomed(null)}
      />
    );
  }
  return (
    <Sheet title={SHELL.schoolYear} onClose={goBack}>
      {years.map((year) => (
        <YearChoice
          key={year.id}
          year={year}
          isActive={year.id === active.id}
          onDelete={() => setDoomed(year)}
        />
      ))}
      <Meta>{years.length === 1 && PROFILES.onlyYear}</Meta>
    </Sheet>
  );
}
