import { useImperativeHandle, useRef, type Ref } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { createStylesHook, radii, useColors } from '@/theme';

/** 10 cm at 300 dpi. */
const EXPORT_SIZE_PIXELS = 1200;
const QUIET_ZONE_MODULES = 4;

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

function QrSvg({ url, size, ref }: { url: string; size: number; ref?: Ref<Svg> }) {
  const colors = useColors();
  const code = encode(url, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = code.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Rect width={code.size} height={code.size} fill={colors.qrBackground} />
      <Path d={squares.join('')} fill={colors.qrForeground} />
    </Svg>
  );
}

export function QrCode({ url, label, size, ref }: QrCodeProps) {
  const styles = useStyles();
  const exportSvgRef = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    exportPng: () => new Promise((resolve) => exportSvgRef.current?.toDataURL(resolve)),
  }));
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      {/* iOS exports a view at its layout size, and Android only after drawing it, so the
          full-size code is drawn behind the visible one. */}
      <View style={styles.exportLayer}>
        <QrSvg
          ref={exportSvgRef}
          url={url}
          size={Math.round(EXPORT_SIZE_PIXELS / PixelRatio.get())}
        />
      </View>
      <View style={styles.visibleLayer}>
        <QrSvg url={url} size={size} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  exportLayer: { position: 'absolute', top: 0, left: 0 },
  visibleLayer: { backgroundColor: colors.qrBackground },
}));
