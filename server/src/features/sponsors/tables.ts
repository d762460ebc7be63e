import type { Generated } from 'kysely';

export interface SponsorTables {
  sponsors: {
    id: Generated<string>;
    clubId: string;
    /** The phone's id for the request that added it, by which one that is sent twice is known. */
    uploadId: string;
    name: string;
    link: string | null;
    /** New with each logo, so that no cache shows the old one. */
    logoId: string;
    position: number;
    active: Generated<boolean>;
  };
}
