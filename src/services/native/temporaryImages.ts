import { Paths } from 'expo-file-system';
import { reportError } from '../errorReporter';

// The output directories of expo-image-picker and expo-image-manipulator, and `sharePng`'s files.
const ENTRY_NAME_PATTERN = /^(ImagePicker|ImageManipulator|.+\.png)$/;

/** Leaves the rest of the cache directory, where libraries keep files open. */
export function deleteTemporaryImages(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (ENTRY_NAME_PATTERN.test(entry.name)) entry.delete();
    }
  } catch (error) {
    reportError(error);
  }
}
