import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { accents, radii } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../domain/drawing/page';
import { INK_OPACITIES, PAGE_COLOR } from '../../../domain/drawing/tools';
import { useThumbnail } from '../../../hooks/drawing/useThumbnail';
import type { ThumbnailPath } from '../../../types/drawing';
import { Icon } from '../../common';
import { PageLayer } from '../canvas/PageLayer';
import { PreviewImage } from '../canvas/PreviewImage';

type DrawingThumbnailProps = { strokePath: string };

const VIEW_BOX = `0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`;

function renderPath(
  { tool, color, width, pathData }: ThumbnailPath,
  index: number,
): ReactElement {
  return (
    <Path
      key={index}
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={INK_OPACITIES[tool]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function DrawingThumbnail({
  strokePath,
}: DrawingThumbnailProps): ReactElement {
  const styles = useStyles();
  const thumbnail = useThumbnail(strokePath);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {thumbnail === 'unreadable' && (
        <Icon name="alert-circle-outline" size={36} accent={accents.slate} />
      )}
      {typeof thumbnail === 'object' && (
        <PageLayer viewBox={VIEW_BOX}>
          {thumbnail.format === 'vector' && thumbnail.paths.map(renderPath)}
          {thumbnail.format === 'pencilKit' && thumbnail.previewPng ? (
            <PreviewImage previewPng={thumbnail.previewPng} />
          ) : null}
        </PageLayer>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: PAGE_COLOR,
  },
}));
