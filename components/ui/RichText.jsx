import { Linking, Platform, Text as TextPart } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { splitByLinks } from '../../utils/links';
import { splitByMatches } from '../../utils/search';
import { Text } from './Text';

const useStyles = themedStyles(({ primary, text, accents }) => ({
  link: { color: primary, textDecorationLine: 'underline' },
  match: { color: text, backgroundColor: accents.gold.tint, textDecorationLine: 'underline' },
}));

const linkProps = (href) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { role: 'link', onPress: () => Linking.openURL(href).catch(() => {}) };

/** A teacher's text, exactly as written: selectable, with its web links tappable. */
export function LinkedText({ children, ...props }) {
  const styles = useStyles();
  return (
    <Text selectable {...props}>
      {splitByLinks(children).map(({ text, href }, index) =>
        href ? (
          <TextPart key={index} style={styles.link} {...linkProps(href)}>
            {text}
          </TextPart>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** Text with the search's `words` highlighted, if there are any. */
export function Highlighted({ words, children, ...props }) {
  const styles = useStyles();
  const highlight = ({ text, isMatch }, index) =>
    isMatch ? (
      <TextPart key={index} testID="match" style={styles.match}>
        {text}
      </TextPart>
    ) : (
      text
    );
  return (
    <Text {...props}>{words ? splitByMatches(children, words).map(highlight) : children}</Text>
  );
}
