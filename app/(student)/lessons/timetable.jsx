export { TimetablePage as default } from '../../../components/lessons/TimetablePage';
