export { NewHomeworkPage as default } from '../../../components/agenda/NewHomeworkPage';
