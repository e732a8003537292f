export { PersonalisePage as default } from '../../components/profiles/PersonalisePage';
