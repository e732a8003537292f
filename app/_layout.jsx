export { AppRoot as default } from '../components/shell/AppRoot';

// A page opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
