export { ReportCardsPage as default } from '../../components/documents/ReportCardsPage';
