import { api, Refusal, sponsorDetails, type CallOptions, type Sponsor } from '@league/contract';
import { useState } from 'react';
import { mixed, type InferType } from 'yup';
import { newId, useCheckedForm, useSend, type CheckedForm } from '../../api';
import type { PickedPicture } from '../../ports/photoPicker';
import { useGoBack } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';
import { UPLOAD_FAILED, whyUploadFailed, withRetries } from '../photos/withRetries';

const sponsorForm = sponsorDetails.shape({
  /** The stored logo's URL, until another is picked. */
  logo: mixed<string | PickedPicture>().required("Choose the sponsor's logo"),
});
export type SponsorValues = InferType<typeof sponsorForm>;

export function useSponsorForm(sponsor?: Sponsor): CheckedForm<SponsorValues> {
  const club = useDraftClub();
  const send = useSend();
  const goBack = useGoBack();
  const [uploadId] = useState(newId);
  const { name = '', link = '', active = true, logoUrl } = sponsor ?? {};

  return useCheckedForm(sponsorForm, { name, link, active, logo: logoUrl }, async (values) => {
    const { logo, ...details } = values;
    const query = { uploadId, name: details.name, link: details.link ?? '' };
    if (typeof logo !== 'string') {
      await uploadLogo((options) =>
        sponsor
          ? send(api.replaceSponsorLogo, { id: sponsor.id, body: logo.bytes }, options)
          : send(api.addSponsor, { id: club.id, query, body: logo.bytes }, options),
      );
    }
    if (sponsor) await send(api.editSponsor, { id: sponsor.id, body: details });
    goBack();
  });
}

function uploadLogo(upload: (options: CallOptions) => Promise<unknown>): Promise<unknown> {
  return withRetries(upload).catch((failure: unknown) => {
    throw Refusal.ofField('logo', `${UPLOAD_FAILED}. ${whyUploadFailed(failure)}`);
  });
}
