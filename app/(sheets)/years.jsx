export { YearsSheet as default } from '../../components/profiles/YearsSheet';
