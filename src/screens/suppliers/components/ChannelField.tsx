import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {SupplierFields, SupplierFormValues} from '../supplierForm';

const CHANNEL_OPTIONS = [
  {value: 'whatsapp', label: 'WhatsApp'},
  {value: 'email', label: 'Email'},
] as const;

const MISSING_ADDRESS_HINTS = {
  whatsapp: 'Add a phone number to order by WhatsApp.',
  email: 'Add an email address to order by email.',
};

/** Until the user chooses, shows the channel that the server gives a new supplier. */
export function ChannelField({
  control,
}: {
  control: Control<SupplierFormValues, unknown, SupplierFields>;
}): ReactElement {
  const {field} = useController({control, name: 'preferredChannel'});
  const [phone, email] = useWatch({control, name: ['phone', 'email']});
  const hasAddress = {whatsapp: phone.trim() !== '', email: email.trim() !== ''};
  const channel = field.value ?? (hasAddress.email && !hasAddress.whatsapp ? 'email' : 'whatsapp');
  return (
    <FieldFrame
      label="Prefers orders by"
      hint={hasAddress[channel] ? undefined : MISSING_ADDRESS_HINTS[channel]}>
      <SegmentedControl
        label="Prefers orders by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
