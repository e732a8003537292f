import { useState } from 'react';
import { MAX_NICKNAME_LENGTH } from '../../config/limits';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showFailure } from '../../context/toasts';
import { useFamily, useParent } from '../../hooks/useFamily';
import { hasParent } from '../../utils/profiles';
import { Page } from '../shell/Page';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { GroupHeading } from '../ui/GroupHeading';
import { Column, Row } from '../ui/Layout';
import { Scroll } from '../ui/List';
import { Text } from '../ui/Text';
import { ChildOrder } from './ChildOrder';
import { ParentAvatar } from './ParentAvatar';
import { StartPageChoice } from './StartPage';

function Details({ details: { name, photoPath } }) {
  const { PARENT } = useWording();
  const { parent } = useDiary();
  const [typed, setTyped] = useState(name ?? '');
  function rename(text) {
    setTyped(text);
    parent.setName(text).catch(showFailure);
  }
  return (
    <>
      <Column centred gap="sm">
        <ParentAvatar size="large" />
        <Text variant="title" centred>
          {name ?? PARENT.unnamed}
        </Text>
        <Pill accent="violet">{PARENT.role}</Pill>
      </Column>
      <Card>
        <Field
          label={PARENT.name}
          hint={PARENT.hint}
          value={typed}
          onChangeText={rename}
          maxLength={MAX_NICKNAME_LENGTH}
          autoCapitalize="words"
        />
        <Row wraps gap="sm">
          <Button
            icon="photo-camera"
            title={PARENT.choosePhoto}
            onPress={() => parent.choosePhoto().catch(showFailure)}
          />
          {photoPath && (
            <Button
              variant="plain"
              title={PARENT.removePhoto}
              onPress={() => parent.removePhoto().catch(showFailure)}
            />
          )}
        </Row>
      </Card>
    </>
  );
}

export function ParentPage() {
  const { PARENT } = useWording();
  const family = useFamily();
  const details = useParent();
  return (
    <Page title={PARENT.title}>
      <Scroll>
        {details && hasParent(family) && <Details details={details} />}
        <StartPageChoice />
        {family.length > 1 && <GroupHeading title={PARENT.order} />}
        {family.length > 1 && <ChildOrder family={family} />}
      </Scroll>
    </Page>
  );
}
