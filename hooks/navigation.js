import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { decodeText, PATHS } from '../constants/routes';
import { useDiary } from '../context/diary';

/** The parameters that `PATHS` put in the address, as text. */
export function useRouteText() {
  const params = useLocalSearchParams();
  return Object.fromEntries(
    Object.entries(params)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, decodeText(value)]),
  );
}

/** Goes to Grades instead from a page that a link or a reload opened, which has none before it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace(PATHS.grades));

/** Switches to a profile and closes the sheet in one render. With `goBack` that takes two. */
export function useChooseProfile(profileId) {
  const { household } = useDiary();
  const navigation = useNavigation();
  return () => {
    household.activate(profileId);
    if (navigation.canGoBack()) navigation.goBack();
    else goBack();
  };
}

export const openPage = (path) => router.push(path);

/** Closes the pages above the tabs, and shows one of them. */
export const openTab = (path) =>
  router.canDismiss() ? router.dismissTo(path) : router.navigate(path);
