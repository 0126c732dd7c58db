import type { PlatformServices } from '../types';
import { subscribeToConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { deviceAccountStore } from './deviceAccountStore';
import { HtmlView } from './HtmlView';
import { createImageFormData } from './imageFormData';
import { createSecretStore } from './secretStore';
import { sharePng, shareUrl } from './sharing';
import { deleteTemporaryImages } from './temporaryImages';

export const nativeServices: PlatformServices = {
  sessionStore: createSecretStore('session'),
  deviceAccountStore,
  subscribeToConnectivity,
  DateTimePicker,
  HtmlView,
  shareUrl,
  sharePng,
  deleteTemporaryImages,
  createImageFormData,
};
