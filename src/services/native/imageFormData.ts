export async function createImageFormData(uri: string, mimeType: string): Promise<FormData> {
  const formData = new FormData();
  // React Native's XMLHttpRequest streams a part of this shape from the file system.
  formData.append('file', { uri, name: 'image', type: mimeType } as unknown as Blob);
  return formData;
}
