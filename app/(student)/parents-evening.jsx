export { EveningPage as default } from '../../components/evening/EveningPage';
