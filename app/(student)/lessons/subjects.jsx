export { TaughtSubjectsPage as default } from '../../../components/lessons/TaughtSubjectsPage';
