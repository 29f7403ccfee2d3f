import { launchImageLibraryAsync } from 'expo-image-picker';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to what the user chose from their photos, or null. */
export async function choosePicture() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    quality: 0.8,
  });
  return assets?.[0] ?? null;
}

/** Resolves to the picture's path on the server. */
export async function uploadPicture({ file, uri, mimeType }) {
  const body = new FormData();
  // A browser gives the file itself. React Native sends one from its address.
  body.append('file', file ?? { uri, name: 'picture', type: mimeType ?? 'image/jpeg' });
  const request = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
  return (await api.post('/images', body, request)).data.url;
}
