import { queuedAddressSchema, queuedCustomerSchema } from '@cloud-pos/core/records/customers';
import { addAddress } from './addresses.js';
import { createOrMerge, holdCustomer, readPhone } from './customers.js';

export const commands = {
  'customer.create': {
    schema: queuedCustomerSchema,
    right: 'customers.manage',
    async apply({ data, at }, { branchId }) {
      await createOrMerge({ ...data, phone: await readPhone(data.phone, branchId), createdAt: at });
    },
  },

  'address.create': {
    schema: queuedAddressSchema,
    right: 'customers.manage',
    async apply({ data: { customerId, ...address } }) {
      // Refusing the address of a customer deleted meanwhile would keep it, under Needs review.
      const customer = await holdCustomer(customerId);
      if (customer) await addAddress(customer.id, address);
    },
  },
};
