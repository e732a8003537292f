import { GRADES } from '../../constants/labels/grades';
import { Segments } from '../ui/Choices';

export function PeriodFilter(props) {
  return <Segments label={GRADES.period} options={GRADES.periods} {...props} />;
}
