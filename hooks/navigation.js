import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { decodeText, PATHS } from '../constants/routes';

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

/** `goBack` in the render that the tap starts. The router's own waits for a second one. */
export function useGoBackAtOnce() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : goBack());
}

export const openPage = (path) => router.push(path);

/** Closes the pages above the tabs, and shows one of them. */
export const openTab = (path) =>
  router.canDismiss() ? router.dismissTo(path) : router.navigate(path);
