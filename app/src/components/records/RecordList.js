import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../services/toasts';
import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { EmptyState, Loaded, LoadingState } from '../States';
import { CardGrid } from './CardGrid';
import { RecordCard } from './RecordCard';
import { RecordForm } from './RecordForm';
import { useRecordPages, useSearchText } from './useRecords';

/**
 * The paged list at `path` with `params`, and the form that adds to it, edits it and deletes from it.
 * - `row(record)` gives a RecordCard's props.
 * - `words`: `{add, empty, emptyHint, search, delete, deleteTitle, deleteMessage}`. Without `add` nothing
 *   can be added, and without `search` there is no search box.
 * - `form`: `{schema, blank, fields(form, record)}`, and where needed `createSchema`, `toValues(record)`,
 *   `toBody(values, record)`, `size` and `canDelete` (false, or a function of the record).
 * - `onOpen(record, edit)` replaces the form as what a tap opens, and `onAdd()` as what the button opens.
 */
export const RecordList = ({
  path,
  params,
  icon,
  words,
  row,
  form,
  toolbar,
  onOpen,
  onAdd,
  onSaved,
  minCardWidth,
}) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useSearchText(typed);
  const [editing, setEditing] = useState(null);
  const query = useRecordPages(path, params, search);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const add = words.add && { label: words.add, icon: 'add', onPress: onAdd ?? (() => setEditing({})) };
  const isUnused = query.data?.length === 0 && !search && !query.isPlaceholderData;

  const renderCard = (record) => {
    const edit = form && (() => setEditing({ record }));
    return (
      <RecordCard icon={icon} onPress={onOpen ? () => onOpen(record, edit) : edit} {...row(record, edit)} />
    );
  };

  const showRows = (rows) => {
    if (isUnused)
      return <EmptyState icon={icon} title={words.empty} message={words.emptyHint} action={add} />;
    if (rows.length === 0) {
      return <EmptyState icon="search" title={t('common.noMatches')} message={t('records.noMatchesHint')} />;
    }
    return (
      <CardGrid
        rows={rows}
        renderCard={renderCard}
        minCardWidth={minCardWidth}
        // With no card to focus, a keyboard could not scroll the list.
        tabIndex={form || onOpen ? undefined : 0}
        onEndReachedThreshold={1}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        ListFooterComponent={query.isFetchingNextPage ? LoadingState : null}
      />
    );
  };

  return (
    <View style={styles.list}>
      {(words.search || toolbar || add) && (
        <Row wrap style={styles.toolbar}>
          <View style={[styles.stretch, words.search && styles.search]}>
            {words.search && <SearchBox value={typed} onChangeText={setTyped} placeholder={words.search} />}
          </View>
          {toolbar}
          {add && !isUnused && !query.isPending && <Button {...add} />}
        </Row>
      )}
      {query.isError && query.data && (
        <Notice
          tone="warning"
          message={t('records.outOfDate', { cause: errorText(query.error) })}
          style={styles.notice}
        >
          <Button variant="outline" label={t('common.retry')} onPress={refetch} />
        </Notice>
      )}
      <Loaded query={query}>{showRows}</Loaded>
      {editing && (
        <RecordForm
          path={path}
          record={editing.record}
          name={editing.record && row(editing.record).title}
          words={words}
          form={form}
          onSaved={onSaved}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.md },
  stretch: { flexGrow: 1 },
  search: { flexBasis: 180 },
  notice: { marginHorizontal: space.lg, marginTop: space.md },
});
