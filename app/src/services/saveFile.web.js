// The browser reads the address some time after the click, and does not say when.
const KEEP_ADDRESS_MS = 60_000;

export async function saveCsv(fileName, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
