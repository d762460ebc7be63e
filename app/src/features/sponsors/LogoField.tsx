import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button, Field, Row } from '../../ui';
import { usePicker } from '../photos/usePicker';
import { SponsorLogo } from './SponsorLogo';
import type { SponsorValues } from './useSponsorForm';

export function LogoField({ control }: { control: Control<SponsorValues> }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'logo' });
  const picker = usePicker('logo', onChange);

  return (
    <Field label="Logo" error={fieldState.error?.message}>
      <Row wrap>
        {value ? <SponsorLogo logo={value} /> : null}
        <Button
          compact
          kind="secondary"
          glyph={ImagePlus}
          label={value ? 'Change logo' : 'Choose logo'}
          onPress={picker.open}
        />
      </Row>
      {picker.prompt}
    </Field>
  );
}
