import type { PlatformServices, SecretStore } from '@/services';
import { DateTimePicker } from './DateTimePicker';
import { HtmlView } from './HtmlView';

function createLocalStore<Value>(key: string): SecretStore<Value> {
  return {
    read: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
    remove: async () => localStorage.removeItem(key),
  };
}

export const browserServices: PlatformServices = {
  sessionStore: createLocalStore('session'),
  deviceAccountStore: createLocalStore('deviceAccount'),
  DateTimePicker,
  HtmlView,

  subscribeToConnectivity(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },

  async shareUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  async sharePng(base64, fileName) {
    const anchor = document.createElement('a');
    anchor.href = `data:image/png;base64,${base64}`;
    anchor.download = fileName;
    anchor.click();
  },

  // A browser holds picked images in memory only.
  deleteTemporaryImages() {},

  async createImageFormData(uri) {
    const formData = new FormData();
    formData.append('file', await (await fetch(uri)).blob(), 'image');
    return formData;
  },
};
