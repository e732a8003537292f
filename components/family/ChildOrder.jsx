import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { hasLargeText } from '../../theme/typography';
import { displayName } from '../../utils/profiles';
import { Avatar } from '../profiles/Avatar';
import { GlyphButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function ChildOrder({ family }) {
  const { PARENT } = useWording();
  const { students } = useDiary();
  function move(from, to) {
    const order = family.map((child) => child.studentId);
    order.splice(to, 0, ...order.splice(from, 1));
    students.reorder(order).catch(showFailure);
  }
  return (
    <Card>
      {family.map((child, place) => (
        <Row key={child.id} gap="sm">
          {!hasLargeText() && <Avatar profile={child} />}
          <Text variant="tight" fills>
            {displayName(child)}
          </Text>
          <GlyphButton
            icon="arrow-upward"
            label={PARENT.moveUp(displayName(child))}
            disabled={place === 0}
            onPress={() => move(place, place - 1)}
          />
          <GlyphButton
            icon="arrow-downward"
            label={PARENT.moveDown(displayName(child))}
            disabled={place === family.length - 1}
            onPress={() => move(place, place + 1)}
          />
        </Row>
      ))}
    </Card>
  );
}
