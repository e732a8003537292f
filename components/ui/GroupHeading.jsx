import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { Row } from './Layout';
import { Heading, Meta } from './Text';

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
});

/** The heading over a run of cards, with a tag after it and a figure or a control at its end. */
export function GroupHeading({ title, tag, meta, children, ...props }) {
  return (
    <Row gap="xs" style={!children && styles.heading}>
      <Row fills wraps gap="sm">
        <Heading style={styles.title} {...props}>
          {title}
        </Heading>
        {tag}
        {hasLargeText() && <Meta>{meta}</Meta>}
      </Row>
      {!hasLargeText() && <Meta>{meta}</Meta>}
      {children}
    </Row>
  );
}
