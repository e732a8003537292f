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

/** A page opened by a link or a reload has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace(PATHS.grades));

/** Switches to a profile and closes the sheet in one render. `goBack` would wait for a second. */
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
