export { ParentPage as default } from '../../components/family/ParentPage';
