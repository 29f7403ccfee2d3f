import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Pill, TabHeader } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { changeKitchenSettings, recallLastBump, useKitchen } from '../../stores/kitchenStore';
import { useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { stationOf } from './stations';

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

const StationPills = ({ cooking }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const chosen = useKitchen((kitchen) => kitchen.stations);
  const stations = useScreenStations(cooking, chosen);
  const toggle = (name) =>
    changeKitchenSettings({
      stations: chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name],
    });
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.pills}>
      <Pill
        dark
        label={`${t('common.all')} ${cooking.length}`}
        selected={chosen.length === 0}
        onPress={() => changeKitchenSettings({ stations: [] })}
      />
      {stations.map((station) => (
        <Pill
          key={station.name}
          dark
          label={`${nameOf(station)} ${cooking.filter(({ ticket }) => ticket.station === station.name).length}`}
          selected={chosen.includes(station.name)}
          onPress={() => toggle(station.name)}
        />
      ))}
    </ScrollView>
  );
};

export const KitchenHeader = ({ cooking, unblockSound }) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const sound = useKitchen((kitchen) => kitchen.sound);
  const canRecall = useKitchen((kitchen) => kitchen.bumps.length > 0);
  const recall = {
    icon: 'arrow-undo-outline',
    label: t('kitchen.recall'),
    disabled: !canRecall,
    onPress: recallLastBump,
  };
  const pills = <StationPills cooking={cooking} />;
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
};

const styles = StyleSheet.create({
  pills: { gap: space.sm, alignItems: 'center' },
  phoneRow: { paddingTop: space.md, paddingHorizontal: space.md },
});
