import { ordersByTable, tableStatus } from '@cloud-pos/core/orders/views';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, IconButton, LoadingState, Row, Screen, TabHeader, Text } from '../../components';
import { absorbDoubleTap } from '../../components/orders/TapShield';
import { useCan } from '../../hooks/useAccess';
import { useLayout } from '../../hooks/useLayout';
import { lazyScreen } from '../../navigation/lazyScreen';
import { useTill } from '../../stores/tillStore';
import { grounds } from '../../styles/palette';
import { colors, sizes, space } from '../../styles/tokens';
import { Floor } from './Floor';
import { packTables, placeTables } from './floorPlan';
import { TABLE_LOOKS } from './TableShape';
import { SharedTableSheet, TableForm } from './TableSheets';
import { TableTile } from './TableTile';

const FloorArranger = lazyScreen(() => import('./FloorArranger'));
const NO_ORDERS = [];
const PHONE_COLUMNS = 3;

const Legend = ({ tables, seated }) => {
  const { t } = useTranslation();
  const statuses = tables.map(({ id }) => tableStatus(seated.get(id)));
  return Object.entries(TABLE_LOOKS).map(([status, { fill, edge }]) => (
    <Row key={status}>
      <View style={[styles.swatch, grounds[fill], { borderColor: colors[edge] }]} />
      <Text size="label" color="textSoft">
        {`${t(`orders.tableStatus.${status}`)} ${statuses.filter((other) => other === status).length}`}
      </Text>
    </Row>
  ));
};

const Room = ({ menu: { tables, branch }, navigation }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const canEdit = useCan('tables.edit');
  const orders = useTill((till) => till.orders);
  const [wantsToArrange, setWantsToArrange] = useState(false);
  const [editing, setEditing] = useState(null);
  const [sharedId, setSharedId] = useState(null);
  const placed = useMemo(
    () => (isPhone ? packTables(placeTables(tables), PHONE_COLUMNS) : placeTables(tables)),
    [tables, isPhone],
  );
  const seated = ordersByTable(Object.values(orders));
  const isArranging = wantsToArrange && canEdit && tables.length > 0;

  const openEditor = useCallback(
    (params) => {
      absorbDoubleTap();
      setSharedId(null);
      navigation.navigate('OrderEditor', params);
    },
    [navigation],
  );
  const openTable = useCallback(
    (id) => {
      const [first, second] = ordersByTable(Object.values(useTill.getState().orders)).get(id) ?? [];
      const { label } = tables.find((table) => table.id === id);
      if (second) setSharedId(id);
      else openEditor(first ? { orderId: first.id } : { draft: { type: 'dineIn', table: { id, label } } });
    },
    [tables, openEditor],
  );
  const drawTable = ({ id, label, seats }, frame) => (
    <View key={id} style={frame}>
      <TableTile
        id={id}
        label={label}
        seats={seats}
        orders={seated.get(id) ?? NO_ORDERS}
        size={frame.width}
        onPress={openTable}
      />
    </View>
  );

  // After the first table the map stays in arranging, where the next one is added.
  const startAdding = () => {
    setWantsToArrange(true);
    setEditing({});
  };
  const addTable = { icon: 'add', label: t('tables.form.add'), onPress: startAdding };
  const toggle = {
    icon: isArranging ? 'checkmark' : 'move-outline',
    label: t(isArranging ? 'common.done' : 'tables.arrange'),
    variant: isArranging && !isPhone ? 'primary' : 'outline',
    onPress: () => setWantsToArrange(!isArranging),
  };
  const Action = isPhone ? IconButton : Button;
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tab.Tables')}
          action={canEdit && tables.length > 0 && <Action {...toggle} />}
        />
      }
    >
      {tables.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title={t('tables.empty.title')}
          message={t(canEdit ? 'tables.empty.manager' : 'tables.empty.staff')}
          action={canEdit && addTable}
        />
      ) : (
        <>
          <Row gap="lg" style={styles.strip}>
            {isArranging ? (
              <>
                <Text size="caption" color="textSoft" style={styles.hint}>
                  {t('tables.arrangeHint')}
                </Text>
                <Action {...addTable} variant={isPhone ? 'outline' : 'tint'} />
              </>
            ) : (
              <Legend tables={tables} seated={seated} />
            )}
          </Row>
          {isArranging ? (
            <FloorArranger
              tables={tables}
              onEdit={(id) => setEditing({ table: tables.find((table) => table.id === id) })}
            />
          ) : (
            <Floor tables={placed} drawTable={drawTable} />
          )}
        </>
      )}
      {editing && (
        <TableForm
          branchId={branch.id}
          table={editing.table}
          isInUse={seated.has(editing.table?.id)}
          onClose={() => setEditing(null)}
        />
      )}
      {seated.has(sharedId) && (
        <SharedTableSheet
          orders={seated.get(sharedId)}
          onOpen={(orderId) => openEditor({ orderId })}
          onClose={() => setSharedId(null)}
        />
      )}
    </Screen>
  );
};

const TableMap = ({ navigation }) => {
  const menu = useTill((till) => till.menu);
  return menu ? <Room menu={menu} navigation={navigation} /> : <LoadingState />;
};

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  hint: { flex: 1 },
  swatch: { width: 16, height: 16, borderWidth: 1.5, borderRadius: 5 },
});

export default TableMap;
