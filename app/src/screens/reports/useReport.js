import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../components/records';
import { api } from '../../services/api';
import { saveCsv } from '../../services/saveFile';
import { showError } from '../../services/toasts';

// A date that is still being typed has a year such as 0002.
const isWholeDay = (day) => /^[1-9]\d{3}-/.test(day ?? '');

/**
 * The report at `path` for chosen days: `{period}`, which the server turns into business days, or `{from, to}`.
 * `fileName` starts the name of its CSV file.
 */
export function useReport(path, filter, { fileName, firstPeriod }) {
  const { i18n } = useTranslation();
  const [chosen, setChosen] = useState({ period: firstPeriod });
  const [isExporting, setExporting] = useState(false);
  const hasDays =
    Boolean(chosen.period) || (isWholeDay(chosen.from) && isWholeDay(chosen.to) && chosen.from <= chosen.to);
  const query = useRecord(path, { ...filter, ...chosen }, { enabled: hasDays, refetchOnMount: 'always' });
  const { refetch, data } = query;
  useFocusEffect(useCallback(() => void (hasDays && refetch({ cancelRefetch: false })), [hasDays, refetch]));

  async function exportCsv() {
    const { from, to } = data;
    setExporting(true);
    try {
      const params = { ...filter, from, to, format: 'csv', lang: i18n.language };
      const answer = await api.get(path, { params, responseType: 'arraybuffer' });
      await saveCsv(`${fileName}-${from}-${to}.csv`, new Uint8Array(answer.data));
    } catch (error) {
      showError(error);
    }
    setExporting(false);
  }

  const days = { from: data?.from, to: data?.to, ...chosen };
  return { query, days, hasDays, chooseDays: setChosen, exportCsv, isExporting };
}
