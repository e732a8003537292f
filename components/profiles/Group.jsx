import { GroupHeading } from '../ui/GroupHeading';
import { Column } from '../ui/Layout';

/** One part of the profile, under its heading. */
export function Group({ title, children }) {
  return (
    <Column gap="md" role="group" aria-label={title}>
      <GroupHeading title={title} />
      {children}
    </Column>
  );
}
