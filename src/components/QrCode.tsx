import { useImperativeHandle, useRef, type Ref } from 'react';
import { PixelRatio, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { createStylesHook, radii, useColors } from '@/theme';

/** 10 cm at 300 dpi. */
const EXPORT_SIZE_PIXELS = 1200;
/** Scanners need a margin of 4 modules, and a URL's code is at least 25 modules wide. */
const QUIET_ZONE_RATIO = 4 / 25;

export interface QrCodeHandle {
  /** Resolves to a Base64 PNG. */
  exportPng(): Promise<string>;
}

interface QrCodeProps {
  url: string;
  label: string;
  size: number;
  ref: Ref<QrCodeHandle>;
}

export function QrCode({ url, label, size, ref }: QrCodeProps) {
  const colors = useColors();
  const styles = useStyles();
  const exportSvgRef = useRef<Svg>(null);
  const exportSize = Math.round(EXPORT_SIZE_PIXELS / PixelRatio.get());
  const codeProps = {
    value: url,
    color: colors.qrForeground,
    backgroundColor: colors.qrBackground,
  };
  useImperativeHandle(ref, () => ({
    exportPng: () => new Promise((resolve) => exportSvgRef.current?.toDataURL(resolve)),
  }));
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      {/* iOS exports a view at its layout size, and Android only after drawing it, so the
          full-size code is drawn behind the visible one. */}
      <View style={styles.exportLayer}>
        <QRCode
          {...codeProps}
          size={exportSize}
          quietZone={exportSize * QUIET_ZONE_RATIO}
          getRef={(svg) => void (exportSvgRef.current = svg)}
        />
      </View>
      <View style={styles.visibleLayer}>
        <QRCode {...codeProps} size={size} quietZone={size * QUIET_ZONE_RATIO} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  exportLayer: { position: 'absolute', top: 0, left: 0 },
  visibleLayer: { backgroundColor: colors.qrBackground },
}));
