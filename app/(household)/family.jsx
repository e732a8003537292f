export { FamilyPage as default } from '../../components/family/FamilyPage';
