import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { goBack } from '../../hooks/navigation';
import { usePageFocus } from '../../hooks/usePageFocus';
import { hasLargeText } from '../../theme/typography';
import { metaLine } from '../../utils/phrases';
import { displayName } from '../../utils/profiles';
import { Banners, useAgeText } from '../status/Banners';
import { GlyphButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Heading, Meta } from '../ui/Text';
import { HeaderBar } from './HeaderBar';
import { RefreshButton } from './HomeHeader';

const styles = StyleSheet.create({ fills: { flex: 1 } });

/** A screen above the tabs, with a way back. Its content stays clear of the keyboard. */
export function Page({ title, subtitle, colour, actions, onBack = goBack, children }) {
  const { COMMON } = useWording();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fills}>
      <HeaderBar colour={colour}>
        <GlyphButton icon="arrow-back" label={COMMON.back} onPress={onBack} />
        <Column fills>
          <Heading
            {...usePageFocus()}
            level={1}
            variant={hasLargeText() ? 'tight' : 'title'}
            numberOfLines={2}
          >
            {title}
          </Heading>
          {subtitle}
        </Column>
        {actions}
      </HeaderBar>
      <View style={[styles.fills, { paddingBottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

function WhoseData({ section }) {
  return <Meta variant="compact">{metaLine(displayName(useProfile()), useAgeText(section))}</Meta>;
}

/** A page of one student's data, which says whose it is and how old. */
export function StudentPage({ section, actions, children, ...props }) {
  return (
    <Page
      subtitle={<WhoseData section={section} />}
      colour={useProfile().colour}
      actions={actions ?? <RefreshButton />}
      {...props}
    >
      <Banners section={section} />
      {children}
    </Page>
  );
}
