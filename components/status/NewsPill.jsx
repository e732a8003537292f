import { NEWS } from '../../constants/labels/messages';
import { Pill } from '../ui/Accented';

export const newsText = (record) => (record.changedAt ? NEWS.changed : NEWS.isNew);

/** For a record that is news: says whether it arrived or changed. */
export function NewsPill({ record }) {
  return <Pill accent="violet">{newsText(record)}</Pill>;
}
