import type { ComponentType } from 'react';

/** Holds one secret value. */
export interface SecretStore<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface StoredSession {
  token: string;
  accountId: string;
  email: string;
}

/** The registration through which the platform's other apps on this device sign in. */
export type DeviceAccountStore = SecretStore<{ deviceToken: string }>;

export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  initialValue: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
}

export interface HtmlViewProps {
  /** Its URLs must be absolute. Links open in the system browser. */
  html: string;
  label: string;
}

/** What only a phone can do. The release entry and the dev entry each hand in an implementation. */
export interface PlatformServices {
  sessionStore: SecretStore<StoredSession>;
  deviceAccountStore: DeviceAccountStore;
  /** Calls `listener` with the current state and on each change; returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  shareUrl(url: string): Promise<void>;
  sharePng(base64: string, fileName: string): Promise<void>;
  /** Deletes the files that picking, resizing and sharing images leave behind. */
  deleteTemporaryImages(): void;
  /** Builds a multipart body whose `file` field is the local image at `uri`. */
  createImageFormData(uri: string, mimeType: string): Promise<FormData>;
}
