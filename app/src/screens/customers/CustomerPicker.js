import { addressOnOrder, customerOnOrder } from '@cloud-pos/core/customers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ListRow,
  LoadingState,
  LtrText,
  Notice,
  SearchBox,
  Sheet,
} from '../../components';
import { addressText, joinParts } from '../../components/orders/orderText';
import { useAllRecords, useRecordPages, useSearchText } from '../../components/records';
import { useTill } from '../../stores/tillStore';
import {
  addressesOnOrders,
  customersOnTill,
  distinct,
  matchesSearch,
  queuedAddresses,
} from './knownCustomers';
import { NewAddressForm, NewCustomerForm } from './TillForms';

const Choices = ({ children, isLoading, empty }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
    {children}
    {children.length === 0 && (isLoading ? <LoadingState /> : <EmptyState {...empty} />)}
  </ScrollView>
);

const CustomerChoices = ({ typed, onType, isPhoneOrder, onChoose }) => {
  const { t } = useTranslation();
  const till = useTill();
  const search = useSearchText(typed);
  const query = useRecordPages('/customers', undefined, search, { enabled: till.online });
  const isOffline = !till.online || query.isError;
  // The rows of an earlier search must not be tapped in place of this one's.
  const isCurrent = search === typed.trim() && !query.isPlaceholderData;
  const found = (query.data ?? []).filter((customer) => isCurrent || matchesSearch(customer, typed));
  const onTill = customersOnTill(isOffline ? till : { ...till, orders: {} }, typed);
  const customers = distinct([...found, ...onTill], ({ id, phone }) => phone ?? id);

  return (
    <>
      <SearchBox
        autoFocus
        value={typed}
        onChangeText={onType}
        maxLength={120}
        inputMode={isPhoneOrder ? 'tel' : 'search'}
        placeholder={t(isPhoneOrder ? 'customers.picker.callerNumber' : 'customers.search')}
      />
      {isOffline && <Notice tone="warning" message={t('customers.picker.offline')} />}
      <Choices
        isLoading={!isOffline && (query.isFetching || !isCurrent)}
        empty={{
          icon: 'people-outline',
          title: t(typed ? 'common.noMatches' : 'customers.empty'),
          message: t('customers.picker.addHint'),
        }}
      >
        {customers.map((customer) => (
          <ListRow
            key={customer.id}
            icon="person-outline"
            label={customer.name}
            onPress={() => onChoose(customerOnOrder(customer))}
          >
            <LtrText color="textSoft">{customer.phone}</LtrText>
          </ListRow>
        ))}
      </Choices>
    </>
  );
};

const AddressChoices = ({ customer, onPick }) => {
  const { t } = useTranslation();
  const till = useTill();
  const query = useAllRecords(`/customers/${customer.id}/addresses`, undefined, { enabled: till.online });
  const stored = query.data ?? addressesOnOrders(till, customer.id);
  const addresses = distinct([...queuedAddresses(till, customer.id), ...stored]);

  return (
    <>
      {(!till.online || query.isError) && (
        <Notice tone="warning" message={t('customers.picker.offlineAddresses')} />
      )}
      <Choices
        isLoading={query.isFetching}
        empty={{
          icon: 'location-outline',
          title: t('customers.address.empty'),
          message: t('customers.address.emptyHint'),
        }}
      >
        {addresses.map((address) => (
          <ListRow
            key={address.id}
            icon="location-outline"
            label={addressText(address, t)}
            detail={joinParts([address.label, address.notes])}
            onPress={() => onPick({ customer, address: addressOnOrder(address) })}
          />
        ))}
      </Choices>
    </>
  );
};

const OpenPicker = ({ customer: given = null, withAddress, isPhoneOrder, onPick, onClose }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [customer, setCustomer] = useState(withAddress ? given : null);
  const [adding, setAdding] = useState(false);
  const choose = (chosen) =>
    withAddress ? setCustomer(chosen) : onPick({ customer: chosen, address: null });
  const form = { onPick, onClose: () => setAdding(false) };

  const footer = (
    <>
      {customer && (
        <Button variant="text" label={t('customers.picker.another')} onPress={() => setCustomer(null)} />
      )}
      {customer && isPhoneOrder && (
        <Button
          variant="outline"
          label={t('common.orderType.pickup')}
          onPress={() => onPick({ customer, address: null })}
        />
      )}
      <Button
        icon="add"
        label={t(customer ? 'customers.address.add' : 'customers.add')}
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Sheet
      fill
      scroll={false}
      title={t(customer ? 'customers.picker.addressTitle' : 'customers.picker.title')}
      subtitle={customer?.name}
      footer={footer}
      onClose={onClose}
    >
      {customer ? (
        <AddressChoices customer={customer} onPick={onPick} />
      ) : (
        <CustomerChoices typed={typed} onType={setTyped} isPhoneOrder={isPhoneOrder} onChoose={choose} />
      )}
      {adding && customer && <NewAddressForm customer={customer} {...form} />}
      {adding && !customer && <NewCustomerForm typed={typed.trim()} withAddress={withAddress} {...form} />}
    </Sheet>
  );
};

/**
 * Finds or adds a customer, and with `withAddress` one of their addresses. Given a `customer`, it starts at
 * their addresses. A phone order starts from the number, and may be a pickup, which has no address.
 */
const CustomerPicker = ({ visible = true, ...props }) => (visible ? <OpenPicker {...props} /> : null);

export default CustomerPicker;

const styles = StyleSheet.create({
  choices: { flexGrow: 1 },
});
