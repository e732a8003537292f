import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { SPACE } from '../../theme/metrics';
import { GlyphButton } from './Button';
import { Column, Row } from './Layout';
import { Heading } from './Text';

const styles = StyleSheet.create({ body: { padding: SPACE.gutter, paddingTop: 0 } });

export function SheetBody({ title, onClose, children }) {
  const { COMMON } = useWording();
  return (
    <Column gap="md" style={styles.body}>
      <Row>
        <Heading variant="title" fills>
          {title}
        </Heading>
        <GlyphButton icon="close" label={COMMON.close} onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
}
