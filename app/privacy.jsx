export { PrivacyPage as default } from '../components/more/PrivacyPage';
