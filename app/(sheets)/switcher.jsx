export { SwitcherSheet as default } from '../../components/profiles/SwitcherSheet';
