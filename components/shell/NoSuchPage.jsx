import { router } from 'expo-router';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { Placeholder } from '../ui/Placeholder';
import { Centred } from './Centred';

export function NoSuchPage() {
  const { SHELL } = useWording();
  const action = { title: SHELL.goHome, onPress: () => router.replace(PATHS.grades) };
  return (
    <Centred>
      <Placeholder icon="search" title={SHELL.notFoundTitle} action={action} />
    </Centred>
  );
}
