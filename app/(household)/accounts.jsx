export { ManageAccountsPage as default } from '../../components/accounts/ManageAccountsPage';
