export { SavedPage as default } from '../../../components/lessons/SavedPage';
