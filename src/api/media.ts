import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Returns the file's `remoteId`. */
export async function uploadMedia(
  client: ApiClient,
  photoId: string,
  jpegBytes: Uint8Array,
): Promise<string> {
  // axios sends a view's whole buffer, so the bytes are copied into one of their own.
  const body = new Uint8Array(jpegBytes).buffer;
  const response = await client.put<Schemas['UploadResponse']>(`/media/${photoId}`, body, {
    headers: { 'Content-Type': 'image/jpeg' },
  });
  return response.data.remoteId;
}

export async function downloadMedia(client: ApiClient, remoteId: string): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>(`/media/${remoteId}`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
