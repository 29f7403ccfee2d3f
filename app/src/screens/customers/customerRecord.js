import { customerSchema } from '@cloud-pos/core/records/customers';
import { TextField } from '../../components/form';
import { NameAndPhoneFields } from './CustomerFields';

/** The props that the list of customers and one customer's form share. */
export const customerRecord = (t) => ({
  path: '/customers',
  words: {
    add: t('customers.add'),
    search: t('customers.search'),
    empty: t('customers.empty'),
    emptyHint: t('customers.emptyHint'),
    deleteMessage: t('customers.deleteMessage'),
  },
  form: {
    schema: customerSchema,
    blank: { name: '', phone: '', email: null },
    fields: ({ control }) => (
      <>
        <NameAndPhoneFields control={control} />
        <TextField
          ltr
          nullable
          control={control}
          name="email"
          label={t('customers.email')}
          inputMode="email"
          autoCapitalize="none"
        />
      </>
    ),
  },
});
