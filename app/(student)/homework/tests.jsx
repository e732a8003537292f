export { ComingTestsPage as default } from '../../../components/agenda/ComingTestsPage';
