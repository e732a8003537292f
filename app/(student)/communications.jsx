export { CommunicationsPage as default } from '../../components/communications/CommunicationsPage';
