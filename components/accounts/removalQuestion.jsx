import { useWording } from '../../context/language';
import { isServed } from '../../utils/profiles';
import { scopeOfRemoval } from '../../utils/removals';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Meta, Text } from '../ui/Text';

function StudentYears({ years, staysOnDevice }) {
  const { ACCOUNTS, PROFILES } = useWording();
  const names = years.map(({ schoolYear }) => schoolYear ?? PROFILES.unnamedYear);
  return (
    <Column>
      <Text variant="strong">{years[0].studentName}</Text>
      <Meta>{ACCOUNTS.yearsThatGo(names)}</Meta>
      <Meta>{staysOnDevice ? ACCOUNTS.studentStays : ACCOUNTS.studentGoes}</Meta>
    </Column>
  );
}

/** The part of a `Confirmation` that says exactly what a removal takes. */
export function removalQuestion({ ACCOUNTS }, profiles, removal) {
  const scope = scopeOfRemoval(profiles, removal);
  const isForGood = scope.profiles.some((profile) => !isServed(profile) || profile.isClosed);
  return {
    message: ACCOUNTS.removalMessage,
    children: (
      <>
        {scope.students.map((student) => (
          <StudentYears key={student.studentId} {...student} />
        ))}
        {scope.accountId && <Text>{ACCOUNTS.signInGoes(scope.profiles[0].account)}</Text>}
        {isForGood && (
          <Notice accent="gold" icon="history">
            {ACCOUNTS.cannotReturn}
          </Notice>
        )}
      </>
    ),
  };
}
