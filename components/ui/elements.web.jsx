// What the kit is made of. react-native-web's own elements each set up gestures, measuring and
// locale, which a card has no use for. These have none of that, and a view that holds an
// absolute child must say `position: 'relative'`. Their resets are in `public/index.html`.
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  clamped: { display: '-webkit-box', overflow: 'clip', WebkitBoxOrient: 'vertical' },
});

/** Called as a function, `StyleSheet` resolves styles as it does for the library's own elements. */
function styled(reset, style) {
  const [className, inline] = StyleSheet([style]);
  return { className: `${reset} ${className}`, style: inline };
}

const limitedTo = (lines) =>
  lines === 1 ? styles.oneLine : lines && [styles.clamped, { WebkitLineClamp: lines }];

export function View({ style, testID, accessible, ...props }) {
  return <div data-testid={testID} {...props} {...styled('view', style)} />;
}

export function Text(given) {
  const { style, numberOfLines, selectable, allowFontScaling, maxFontSizeMultiplier, ...props } =
    given;
  return <div dir="auto" {...props} {...styled('text', [limitedTo(numberOfLines), style])} />;
}

/** A stretch of a `Text`, or with `href` a link in it. */
export function TextPart({ style, testID, ...props }) {
  const Tag = props.href ? 'a' : 'span';
  return <Tag data-testid={testID} {...props} {...styled('', style)} />;
}

/** A real button whatever its role, so that Enter and Space both press it. */
export function Pressable({
  style,
  testID,
  onPress,
  onPressIn,
  onPressOut,
  onLongPress,
  ...props
}) {
  return (
    <button
      type="button"
      data-testid={testID}
      onClick={onPress}
      {...props}
      {...styled('view pressable', style)}
    />
  );
}
