export { StudentProfilePage as default } from '../../components/profiles/StudentProfilePage';
