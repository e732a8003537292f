import { SignInAgainPage } from '../../components/accounts/SignInAgainPage';
import { useRouteText } from '../../hooks/navigation';

export default function Route() {
  return <SignInAgainPage {...useRouteText()} />;
}
