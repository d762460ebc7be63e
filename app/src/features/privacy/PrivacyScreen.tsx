import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Button, Facts, Screen, Text } from '../../ui';
import { POLICY } from './policy';

export function PrivacyScreen(): ReactNode {
  const navigation = useNavigation();
  const { name, email } = useRead(api.getOperator, {}).data ?? {};
  const contact = [
    ...(name ? [`${name} runs this service, and answers for your data.`] : []),
    ...(email ? [`For a copy of your data, or with any question, write to ${email}.`] : []),
  ];

  return (
    <Screen title="Privacy">
      <Text colour="muted">
        Racket League stores what it takes to run your club's competitions. It doesn't track you,
        and it sells nothing about you.
      </Text>
      {POLICY.map((part) => (
        <Facts key={part.title} {...part} />
      ))}
      {contact.length > 0 && <Facts title="Who to ask" facts={contact} />}
      <Button
        kind="secondary"
        label="How to delete your account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
