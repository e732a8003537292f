import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { accessibleName } from '../../utils/phrases';
import { IconSquare } from './Accented';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Meta, Text } from './Text';

const styles = StyleSheet.create({
  bare: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
});

/** A row that leads somewhere: a tinted icon, a title over small print, and a chevron. */
export function LinkRow({
  isBare,
  icon,
  accent,
  leading,
  title,
  meta,
  trailing,
  children,
  ...props
}) {
  const Surface = isBare ? Tap : Card;
  const { titleVariant = isBare ? 'strong' : 'heading', ...rest } = props;
  return (
    <Surface
      label={accessibleName(title, meta)}
      {...(isBare ? { style: styles.bare } : { row: true })}
      {...rest}
    >
      {!hasLargeText() && (leading ?? <IconSquare icon={icon} accent={accent} />)}
      <Column fills>
        <Text variant={titleVariant}>{title}</Text>
        <Meta>{meta}</Meta>
        {children}
      </Column>
      {trailing ?? <Icon name="chevron-right" />}
    </Surface>
  );
}
