import { api, type Person } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { Avatar, TouchableCard } from '../../ui';
import { namePhoto } from './labels';
import { PhotoSheet } from './PhotoSheet';

/** A player's avatar, which opens their photo to be seen whole, reported or hidden. */
export function PlayerPhoto({ player }: { player: Person }): ReactNode {
  const enabled = player.photoUrl !== null;
  const photo = useRead(api.getProfilePhoto, { id: player.id }, { enabled }).data?.photo;
  const [isOpen, setOpen] = useState(false);
  const avatar = <Avatar person={player} size={64} />;
  if (photo?.url !== player.photoUrl) return avatar;

  return (
    <>
      <TouchableCard label={namePhoto(photo)} onPress={() => setOpen(true)}>
        {avatar}
      </TouchableCard>
      {isOpen && <PhotoSheet photo={photo} onClose={() => setOpen(false)} />}
    </>
  );
}
