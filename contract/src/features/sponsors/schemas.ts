import type { InferType } from 'yup';
import { flag, id, line, record, typed, whole, words } from '../../fields.ts';

const SCHEME = /^[a-z][a-z\d+-]*:/i;
// No "@" before the path: https://bank.example@elsewhere.example goes elsewhere.
const WEB_ADDRESS = /^https?:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d{1,5})?([/?#]\S*)?$/u;

function withScheme(address: string): string {
  if (SCHEME.test(address)) return address.replace(SCHEME, (scheme) => scheme.toLowerCase());
  return address && `https://${address}`;
}

export const sponsorNaming = {
  name: line(60).required("Enter the sponsor's name"),
  link: typed((text) => withScheme(text.trim()))
    .max(500)
    .matches(WEB_ADDRESS, {
      message: 'Enter a web address, like https://example.com',
      excludeEmptyString: true,
    })
    .nullable(),
};

export const sponsorDetails = record({ ...sponsorNaming, active: flag() });
export type SponsorDetails = InferType<typeof sponsorDetails>;

export const sponsor = record({
  id: id(),
  name: words(),
  logoUrl: words(),
  link: words().nullable(),
  /** Its turn in the strip, counted from 1. */
  order: whole(),
  active: flag(),
});
export type Sponsor = InferType<typeof sponsor>;
