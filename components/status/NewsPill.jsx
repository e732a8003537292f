import { useWording } from '../../context/language';
import { Pill } from '../ui/Accented';

export const newsText = ({ NEWS }, record) => (record.changedAt ? NEWS.changed : NEWS.isNew);

/** For a record that is news: says whether it arrived or changed. */
export function NewsPill({ record }) {
  const labels = useWording();
  return <Pill accent="violet">{newsText(labels, record)}</Pill>;
}
