import { FakeProblem } from './route';

/** The URL of an uploaded image. Nothing is stored: it points at the local file that was sent. */
export function getUploadedImageUrl(body: unknown): string {
  const file: unknown = body instanceof FormData ? body.get('file') : body;
  if (file instanceof Blob) return URL.createObjectURL(file);
  // React Native's file part, or the body that the Jest services build.
  const uri = (file as { uri?: string } | null)?.uri;
  if (!uri) throw new FakeProblem(415, 'image_unsupported');
  return uri;
}
