import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ACCOUNTS, ROLE_NAMES } from '../../constants/labels/accounts';
import { COMMON } from '../../constants/labels/common';
import { PROFILES } from '../../constants/labels/profiles';
import { useProfile } from '../../context/profile';
import { SPACE } from '../../theme/metrics';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Meta, Text } from '../ui/Text';
import { Avatar } from './Avatar';
import { Personalise } from './Personalise';

const styles = StyleSheet.create({
  portrait: { paddingTop: SPACE.md },
  detail: { flexGrow: 1, flexBasis: '40%' },
});

export function Identity() {
  const profile = useProfile();
  const [isEditing, setEditing] = useState(false);
  const values = { ...profile, account: ACCOUNTS.describe(profile.account) };
  return (
    <>
      <Column centred gap="sm" style={styles.portrait}>
        <Avatar profile={profile} size="large" />
        <Heading variant="title" centred>
          {profile.studentName}
        </Heading>
        <Pill accent={profile.colour}>{PROFILES.view(ROLE_NAMES[profile.account.role])}</Pill>
        <Button
          variant="plain"
          icon={isEditing ? 'check' : 'palette'}
          title={isEditing ? COMMON.done : PROFILES.personalise}
          onPress={() => setEditing(!isEditing)}
        />
      </Column>
      {isEditing && <Personalise />}
      <Card>
        <Row wraps top>
          {Object.entries(PROFILES.details).map(([field, label]) => (
            <Column key={field} style={styles.detail}>
              <Meta>{label}</Meta>
              <Text variant="strong">{values[field] ?? PROFILES.unknown}</Text>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}
