import { optionalText } from '@cloud-pos/core/fields';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, EmptyState, InnerTabs, Loaded, Notice } from '../../components';
import { TextField } from '../../components/form';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import { changeRecord, FormSheet, useRecordPages } from '../../components/records';
import { CardGrid } from '../../components/records/CardGrid';
import { onTillEvent } from '../../services/till';
import { errorText, showError } from '../../services/toasts';
import { space } from '../../styles/tokens';
import { ReviewCard } from './ReviewCard';
import { groupEntries, NOTE_REASONS } from './reviewText';

const REFRESHING_EVENTS = ['review.updated', 'snapshot'];
const MAX_IDS_PER_REQUEST = 500;
const dismissalSchema = z.object({ note: optionalText(200) });

const DismissSheet = ({ onSave, onClose }) => {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('review.dismiss.title')}
      subtitle={t('review.dismiss.message')}
      saveLabel={t('review.dismiss.confirm')}
      schema={dismissalSchema}
      values={{ note: null }}
      onSave={onSave}
      onClose={onClose}
    >
      {({ control }) => <TextField nullable control={control} name="note" label={t('review.dismiss.note')} />}
    </FormSheet>
  );
};

/** Also a panel of Manage, where settled entries and other branches can be reached. */
const ReviewList = ({ branch }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [state, setState] = useState('open');
  const [dismissing, setDismissing] = useState(null);
  const query = useRecordPages('/reviews', { branchId: branch.id, state });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useEffect(() => onTillEvent(({ type }) => REFRESHING_EVENTS.includes(type) && refetch()), [refetch]);

  const resolve = (entries, action, note) => {
    const ids = entries.slice(0, MAX_IDS_PER_REQUEST).map(({ id }) => id);
    return changeRecord('post', '/reviews/resolve', { branchId: branch.id, ids, action, note });
  };
  const notes =
    query.data?.filter(({ reason, resolvedAt }) => !resolvedAt && NOTE_REASONS.includes(reason)) ?? [];
  const [acceptNotes, isAccepting] = useSingleFlight(() => resolve(notes, 'dismiss').catch(showError));

  const renderCard = ({ id, entries }) => (
    <ReviewCard
      key={id}
      entries={entries}
      currency={branch.currency}
      onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
      onResolve={(action) => resolve(entries, action)}
      onDismiss={() => setDismissing(entries)}
    />
  );
  const showEntries = (entries) =>
    entries.length === 0 ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={t(`review.empty.${state}`)}
        message={t('review.emptyHint')}
      />
    ) : (
      <CardGrid
        rows={groupEntries(entries)}
        renderCard={renderCard}
        minCardWidth={420}
        onEndReachedThreshold={1}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      />
    );

  return (
    <>
      <InnerTabs
        tabs={['open', 'resolved'].map((value) => ({ value, label: t(`review.tab.${value}`) }))}
        value={state}
        onChange={setState}
      />
      {notes.length > 1 && (
        <Button
          variant="tint"
          label={t('review.seenAll')}
          loading={isAccepting}
          onPress={acceptNotes}
          style={styles.acceptAll}
        />
      )}
      {query.isError && query.data && (
        <Notice
          tone="warning"
          message={t('records.outOfDate', { cause: errorText(query.error) })}
          style={styles.notice}
        />
      )}
      <Loaded query={query}>{showEntries}</Loaded>
      {dismissing && (
        <DismissSheet
          onSave={({ note }) => resolve(dismissing, 'dismiss', note)}
          onClose={() => setDismissing(null)}
        />
      )}
    </>
  );
};

export default ReviewList;

const styles = StyleSheet.create({
  acceptAll: { alignSelf: 'flex-end', marginHorizontal: space.lg, marginTop: space.md },
  notice: { marginHorizontal: space.lg, marginTop: space.md },
});
