import { StartPage } from '../../components/family/StartPage';
import { HomeTabs } from '../../components/shell/HomeTabs';

export default function Layout() {
  return (
    <StartPage>
      <HomeTabs />
    </StartPage>
  );
}
