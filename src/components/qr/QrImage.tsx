import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { radii } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getQuietZoneRatio } from '../../domain/qr/symbol';
import { replaceLoneSurrogates } from '../../utils/unicode';

type QrImageProps = {
  /** Must pass `findContentProblem`. */
  content: string;
  size: number;
  svgRef: (svg: Svg | null) => void;
};

/** iOS exports the view's own pixels. This gives the densest code four per module on a 2× screen. */
const IOS_SVG_SIZE = 400;

/** Black on white in both themes, because many readers cannot decode an inverted code. */
export const QrImage = memo(function QrImageView({
  content,
  size,
  svgRef,
}: QrImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const svgSize = useServices().device.platform === 'ios' ? IOS_SVG_SIZE : size;
  return (
    <View
      accessible
      role="img"
      aria-label={t('qr.image.label')}
      style={[styles.frame, { width: size, height: size }]}
    >
      <View style={{ transform: [{ scale: size / svgSize }] }}>
        <QRCode
          value={replaceLoneSurrogates(content)}
          size={svgSize}
          quietZone={svgSize * getQuietZoneRatio(content)}
          ecl="M"
          color="black"
          backgroundColor="white"
          getRef={svgRef}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ cardShadow }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
}));
