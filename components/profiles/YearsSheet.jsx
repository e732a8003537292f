import { ACCOUNTS } from '../../constants/labels/accounts';
import { dotted, SHELL, spoken } from '../../constants/labels/common';
import { PROFILES } from '../../constants/labels/profiles';
import { useDiary } from '../../context/diary';
import { useProfile } from '../../context/profile';
import { goBack } from '../../hooks/navigation';
import { useHousehold } from '../../hooks/useStore';
import { yearsOf } from '../../utils/profiles';
import { GlyphButton } from '../ui/Button';
import { GuardedButton } from '../ui/GuardedButton';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Meta } from '../ui/Text';

function YearChoice({ year, isActive }) {
  const { household, accounts } = useDiary();
  const title = year.schoolYear ?? PROFILES.unnamedYear;
  const meta = dotted(year.className, year.isPast ? PROFILES.past : PROFILES.current);
  const choose = () => {
    household.activate(year.id);
    goBack();
  };
  return (
    <Row gap="xs">
      <Column fills>
        <LinkRow
          isBare
          icon={year.isPast ? 'history' : 'school'}
          accent={year.isPast ? 'gold' : year.colour}
          title={title}
          meta={meta}
          label={spoken(title, meta, isActive && PROFILES.active)}
          trailing={isActive && <Icon name="check-circle" tone="primary" />}
          onPress={choose}
        />
      </Column>
      {year.isPast && (
        <GuardedButton
          as={GlyphButton}
          icon="delete"
          label={PROFILES.deleteYear(title)}
          asks={{
            title: PROFILES.deleteYearTitle(title),
            message: ACCOUNTS.deleteMessage,
            confirmTitle: ACCOUNTS.deleteConfirm,
            onConfirm: () => accounts.deleteProfile(year.id),
          }}
        />
      )}
    </Row>
  );
}

export function YearsSheet() {
  const active = useProfile();
  const years = yearsOf(useHousehold().profiles, active);
  return (
    <Sheet title={SHELL.schoolYear} onClose={goBack}>
      {years.map((year) => (
        <YearChoice key={year.id} year={year} isActive={year.id === active.id} />
      ))}
      <Meta>{years.length === 1 && PROFILES.onlyYear}</Meta>
    </Sheet>
  );
}
