import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a CSV file through the share sheet. */
export async function saveCsv(fileName, bytes) {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
