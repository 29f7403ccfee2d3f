import { createContext, memo, useContext, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Pill, TabHeader } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { changeKitchenSettings, recallLastBump, useKitchen } from '../../stores/kitchenStore';
import { useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { stationOf } from './stations';

/** The cards at every station. They pass by the header, so that a bump redraws only its counts. */
export const CookingContext = createContext([]);

const showAll = () => changeKitchenSettings({ stations: [] });

function toggleStation(name) {
  const chosen = useKitchen.getState().stations;
  changeKitchenSettings({
    stations: chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name],
  });
}

function useScreenStations(cooking, chosen) {
  const menu = useTill((till) => till.menu);
  const onMenu = useMemo(
    () =>
      [...new Set(menu?.items.flatMap((item) => item.station ?? []))].filter(
        (name) => stationOf(menu, name).output !== 'paper',
      ),
    [menu],
  );
  const names = new Set([...onMenu, ...chosen, ...cooking.map(({ ticket }) => ticket.station)]);
  return [...names].map((name) => stationOf(menu, name));
}

const StationPill = memo(function StationPill({ name, ...pill }) {
  return <Pill dark {...pill} onPress={() => (name === undefined ? showAll() : toggleStation(name))} />;
});

const StationPills = () => {
  const cooking = useContext(CookingContext);
  const { t, nameOf } = useLanguage();
  const chosen = useKitchen((kitchen) => kitchen.stations);
  const stations = useScreenStations(cooking, chosen);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.pills}>
      <StationPill label={`${t('common.all')} ${cooking.length}`} selected={chosen.length === 0} />
      {stations.map((station) => (
        <StationPill
          key={station.name}
          name={station.name}
          label={`${nameOf(station)} ${cooking.filter(({ ticket }) => ticket.station === station.name).length}`}
          selected={chosen.includes(station.name)}
        />
      ))}
    </ScrollView>
  );
};

export const KitchenHeader = memo(function KitchenHeader({ unblockSound }) {
  const { t } = useLanguage();
  const { isWide, isPhone } = useLayout();
  const sound = useKitchen((kitchen) => kitchen.sound);
  const canRecall = useKitchen((kitchen) => kitchen.bumps.length > 0);
  const recall = {
    icon: 'arrow-undo-outline',
    label: t('kitchen.recall'),
    disabled: !canRecall,
    onPress: recallLastBump,
  };
  const pills = <StationPills />;
  return (
    <>
      <TabHeader dark title={isPhone && t('common.tab.Kitchen')} beside={!isPhone && pills}>
        {isWide ? <Pill dark {...recall} /> : <IconButton color="kitchenText" {...recall} />}
        {sound && unblockSound ? (
          <Pill
            tone="warning"
            icon="volume-mute-outline"
            label={t('kitchen.tapForSound')}
            onPress={unblockSound}
          />
        ) : (
          <IconButton
            color="kitchenText"
            icon={sound ? 'volume-high-outline' : 'volume-mute-outline'}
            label={t(sound ? 'kitchen.mute' : 'kitchen.unmute')}
            onPress={() => changeKitchenSettings({ sound: !sound })}
          />
        )}
      </TabHeader>
      {isPhone && <View style={styles.phoneRow}>{pills}</View>}
    </>
  );
});

const styles = StyleSheet.create({
  pills: { gap: space.sm, alignItems: 'center' },
  phoneRow: { paddingTop: space.md, paddingHorizontal: space.md },
});
