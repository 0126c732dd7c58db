import type { AxiosProgressEvent } from 'axios';
import { useState } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { UploadLogoData } from '@/api';
import { SQUARE_IMAGE_MIME_TYPE } from '@/lib/squareImage';
import { getServices } from '@/services';

const UPLOAD_TIMEOUT_MS = 60_000;

async function buildUploadOptions(uri: string, onProgress: (fraction: number) => void) {
  const formData = await getServices().createImageFormData(uri, SQUARE_IMAGE_MIME_TYPE);
  return {
    // The generated serializer would stringify React Native's file part, so the body is prebuilt.
    body: formData as unknown as UploadLogoData['body'],
    bodySerializer: null,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
  };
}

interface ImageRequests<Result> {
  /** Spread `options` into the generated operation: `uploadLogo({ path, ...options })`. */
  upload(options: Awaited<ReturnType<typeof buildUploadOptions>>): Promise<Result>;
  remove(): Promise<Result>;
}

/**
 * The state of a `FormImageField`. The form value `name` is the saved image's URL, a picked image's
 * local URI, or null. Nothing is sent before `saveChange`.
 */
export function useImageField<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: FieldPathByValue<Values, string | null>,
) {
  const { field, formState } = useController({ control: form.control, name });
  const uri: string | null = field.value;
  // Undefined after a failed upload, which the server may have stored all the same.
  const [savedUri, setSavedUri] = useState<string | null | undefined>(uri);
  const [uploadProgress, setUploadProgress] = useState<number>();
  const [failedUri, setFailedUri] = useState<string>();

  async function uploadImage<Result>(localUri: string, requests: ImageRequests<Result>) {
    setFailedUri(undefined);
    setUploadProgress(0);
    try {
      return await requests.upload(await buildUploadOptions(localUri, setUploadProgress));
    } catch (error) {
      setFailedUri(localUri);
      setSavedUri(undefined);
      throw error;
    } finally {
      setUploadProgress(undefined);
    }
  }

  /** Resolves to undefined, without a request, if the image is unchanged or already saved. */
  async function saveChange<Result>(requests: ImageRequests<Result>): Promise<Result | undefined> {
    if (uri === savedUri) return undefined;
    const result = await (uri ? uploadImage(uri, requests) : requests.remove());
    setSavedUri(uri);
    return result;
  }

  return {
    uri,
    setUri: (nextUri: string | null) => field.onChange(nextUri),
    isChanged: uri !== savedUri,
    isSubmitting: formState.isSubmitting,
    /** From 0 to 1 during an upload. */
    uploadProgress,
    /** While true, label the form's Save button "Retry". */
    hasUploadFailed: uri === failedUri,
    saveChange,
  };
}

export type ImageField = ReturnType<typeof useImageField>;
