export { SettingsPage as default } from '../../components/more/SettingsPage';
