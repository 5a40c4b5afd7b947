import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { radii } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import {
  getQuietZoneRatio,
  replaceLoneSurrogates,
} from '../../domain/qr/symbol';

type QrImageProps = {
  /** Must pass `findContentProblem`. */
  content: string;
  size: number;
  svgRef: (svg: Svg | null) => void;
};

/** Black on white in both themes, because many readers cannot decode an inverted code. */
export const QrImage = memo(function QrImageView({
  content,
  size,
  svgRef,
}: QrImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('qr.image.label')}
      style={styles.frame}
    >
      <QRCode
        value={replaceLoneSurrogates(content)}
        size={size}
        quietZone={size * getQuietZoneRatio(content)}
        ecl="M"
        color="black"
        backgroundColor="white"
        getRef={svgRef}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ cardShadow }) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
}));
