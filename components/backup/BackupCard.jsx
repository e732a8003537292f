import { Platform } from 'react-native';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showToast } from '../../context/toasts';
import { Card } from '../ui/Card';
import { GuardedButton } from '../ui/GuardedButton';
import { Column } from '../ui/Layout';
import { Heading, Meta } from '../ui/Text';
import { RestoreButton } from './RestoreButton';

export function BackupCard() {
  const { BACKUP } = useWording();
  const { backup } = useDiary();

  async function save() {
    await backup.save();
    // A share sheet does not tell whether the file was saved, or where.
    if (Platform.OS === 'web') showToast(({ BACKUP }) => BACKUP.downloaded);
  }

  return (
    <Card>
      <Column>
        <Heading>{BACKUP.title}</Heading>
        <Meta>{BACKUP.hint}</Meta>
      </Column>
      <GuardedButton
        icon="save-alt"
        title={BACKUP.save}
        asks={{
          title: BACKUP.saveTitle,
          message: BACKUP.saveMessage,
          confirmTitle: BACKUP.saveConfirm,
          confirmVariant: 'filled',
          onConfirm: save,
        }}
      />
      <RestoreButton />
      <Meta>{BACKUP.restoreHint}</Meta>
    </Card>
  );
}
