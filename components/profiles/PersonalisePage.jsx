import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_NICKNAME_LENGTH } from '../../config/limits';
import { STUDENT_COLOURS } from '../../constants/colours';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { showFailure } from '../../context/toasts';
import { RADIUS } from '../../theme/metrics';
import { Page } from '../shell/Page';
import { useInkFills } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field, Labelled } from '../ui/Field';
import { FormScroll } from '../ui/FormScroll';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Meta } from '../ui/Text';
import { Avatar } from './Avatar';

const styles = StyleSheet.create({
  // Four to a row.
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function ColourChoice({ value, onChange }) {
  const { PROFILES } = useWording();
  const fills = useInkFills();
  return (
    <Labelled label={PROFILES.colour}>
      <Row wraps gap="sm" role="radiogroup" aria-label={PROFILES.colour}>
        {STUDENT_COLOURS.map((colour) => (
          <Tap
            key={colour}
            role="radio"
            label={PROFILES.colours[colour]}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, fills[colour]]}
          >
            {colour === value && <Icon name="check" tone="page" />}
          </Tap>
        ))}
      </Row>
    </Labelled>
  );
}

function PersonaliseForm() {
  const { PROFILES } = useWording();
  const { students } = useDiary();
  const { studentId, studentName, nickname, colour, photoPath } = useProfile();
  const [typed, setTyped] = useState(nickname ?? '');
  const rename = (text) => {
    setTyped(text);
    students.setNickname(studentId, text).catch(showFailure);
  };
  return (
    <Card>
      <Meta>{PROFILES.personaliseHint}</Meta>
      <Field
        label={PROFILES.nickname}
        placeholder={studentName}
        value={typed}
        onChangeText={rename}
        maxLength={MAX_NICKNAME_LENGTH}
      />
      <ColourChoice
        value={colour}
        onChange={(next) => students.setColour(studentId, next).catch(showFailure)}
      />
      <Row wraps gap="sm">
        <Button
          icon="photo-camera"
          title={PROFILES.choosePhoto}
          onPress={() => students.choosePhoto(studentId).catch(showFailure)}
        />
        {photoPath && (
          <Button
            variant="plain"
            title={PROFILES.removePhoto}
            onPress={() => students.removePhoto(studentId).catch(showFailure)}
          />
        )}
      </Row>
    </Card>
  );
}

export function PersonalisePage() {
  const { PROFILES } = useWording();
  const profile = useProfile();
  return (
    <Page
      title={PROFILES.personalise}
      subtitle={<Meta variant="compact">{profile.studentName}</Meta>}
      colour={profile.colour}
    >
      <FormScroll>
        <Column centred>
          <Avatar profile={profile} size="large" />
        </Column>
        <PersonaliseForm />
      </FormScroll>
    </Page>
  );
}
