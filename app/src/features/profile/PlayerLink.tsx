import { nameSide, type Person } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Avatar, ListRow, RowGroup, Sheet, TouchableCard } from '../../ui';

interface Props {
  people: readonly Person[];
  /** What a screen reader says, when there is more to it than the names. */
  label?: string;
  children: ReactNode;
}

/** Opens a player's page. For a pair, it asks whose. */
export function PlayerLink({ people, label = nameSide(people), children }: Props): ReactNode {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const [first, partner] = people;

  function open({ id }: Person): void {
    setAsking(false);
    navigation.navigate('Player', { id });
  }

  return (
    <>
      <TouchableCard
        label={label}
        accessibilityHint="Opens the player's page"
        onPress={() => (first && !partner ? open(first) : setAsking(true))}
      >
        {children}
      </TouchableCard>
      {isAsking && (
        <Sheet title="Which player?" onClose={() => setAsking(false)}>
          <RowGroup>
            {people.map((person) => (
              <ListRow
                key={person.id}
                leading={<Avatar person={person} />}
                title={person.name}
                onPress={() => open(person)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
