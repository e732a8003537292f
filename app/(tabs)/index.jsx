export { GradesScreen as default } from '../../components/grades/GradesScreen';
