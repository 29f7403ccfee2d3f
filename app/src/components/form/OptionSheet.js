import { foldForSearch } from '@cloud-pos/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const SEARCH_FROM_OPTIONS = 9;

export const OptionSheet = ({ title, options, chosen, multiple, onPick, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCH_FROM_OPTIONS;
  const wanted = foldForSearch(search);
  const matches = wanted
    ? options.filter(({ label, detail }) => foldForSearch(`${label} ${detail ?? ''}`).includes(wanted))
    : options;

  return (
    <Sheet
      size="small"
      scroll={false}
      fill={searchable}
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {searchable && <SearchBox value={search} onChangeText={setSearch} />}
      <FlatList
        data={matches}
        extraData={chosen}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={
          <Text color="secondary" align="center">
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: { value, label, detail, icon } }) => (
          <ListRow
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            detail={detail}
            icon={icon}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        )}
      />
    </Sheet>
  );
};
