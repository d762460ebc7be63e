import type { ReactNode } from 'react';
import { SponsorForm } from './SponsorForm';

export function NewSponsorScreen(): ReactNode {
  return <SponsorForm />;
}
