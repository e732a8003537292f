export { Pages as default } from '../../components/shell/Stacks';
