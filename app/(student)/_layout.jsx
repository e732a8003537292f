export { StudentPages as default } from '../../components/shell/Stacks';
