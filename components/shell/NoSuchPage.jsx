import { router } from 'expo-router';
import { SHELL } from '../../constants/labels/common';
import { PATHS } from '../../constants/routes';
import { Placeholder } from '../ui/Placeholder';
import { Centred } from './Centred';

export function NoSuchPage() {
  const action = { title: SHELL.goHome, onPress: () => router.replace(PATHS.grades) };
  return (
    <Centred>
      <Placeholder icon="search" title={SHELL.notFoundTitle} action={action} />
    </Centred>
  );
}
