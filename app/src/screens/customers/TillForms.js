import { addressOnOrder, looksLikePhone } from '@cloud-pos/core/customers';
import { parsePhone } from '@cloud-pos/core/phone';
import { addressSchema, customerSchema } from '@cloud-pos/core/records/customers';
import { refuseField } from '@cloud-pos/core/refusal';
import { asciiDigits } from '@cloud-pos/core/text';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/records';
import { newId } from '../../services/ids';
import { dispatchAll } from '../../services/till';
import { useTill } from '../../stores/tillStore';
import { AddressFields, BLANK_ADDRESS, NameAndPhoneFields } from './CustomerFields';

// These forms go through the till's queue, so they work offline.

const customerAndAddressSchema = customerSchema.extend(addressSchema.shape);

const addressCommand = (customer, address) => ({
  type: 'address.create',
  data: { ...address, customerId: customer.id },
});

/** `typed` is what was searched for, and starts the name or the phone number. */
export const NewCustomerForm = ({ typed, withAddress, onPick, onClose }) => {
  const { t } = useTranslation();
  const country = useTill((till) => till.menu?.branch.phoneCountry);
  const start = looksLikePhone(typed) ? { phone: asciiDigits(typed) } : { name: typed };

  const save = async (values) => {
    const phone =
      parsePhone(values.phone, country) ?? refuseField('phone', 'phone_invalid', 'This is no phone number.');
    const customer = { id: newId(), name: values.name, phone };
    const address = withAddress ? addressOnOrder({ ...values, id: newId() }) : null;
    await dispatchAll([
      { type: 'customer.create', data: customer },
      ...(address ? [addressCommand(customer, address)] : []),
    ]);
    onPick({ customer, address });
  };

  return (
    <FormSheet
      title={t('customers.add')}
      schema={withAddress ? customerAndAddressSchema : customerSchema}
      values={{ name: '', phone: '', ...BLANK_ADDRESS, ...start }}
      onSave={save}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <NameAndPhoneFields control={control} />
          {withAddress && <AddressFields control={control} />}
        </>
      )}
    </FormSheet>
  );
};

export const NewAddressForm = ({ customer, onPick, onClose }) => {
  const { t } = useTranslation();
  const save = async (values) => {
    const address = addressOnOrder({ ...values, id: newId() });
    await dispatchAll([addressCommand(customer, address)]);
    onPick({ customer, address });
  };
  return (
    <FormSheet
      title={t('customers.address.add')}
      subtitle={customer.name}
      schema={addressSchema}
      values={BLANK_ADDRESS}
      onSave={save}
      onClose={onClose}
    >
      {({ control }) => <AddressFields control={control} />}
    </FormSheet>
  );
};
