import type { ReactElement } from 'react';
import { radii } from '../../constants/theme';
import { getInitials } from '../../domain/contact/text';
import { InitialsBadge } from '../common';

type ContactAvatarProps = { name: string; size: number };

export function ContactAvatar({
  name,
  size,
}: ContactAvatarProps): ReactElement {
  return (
    <InitialsBadge
      initials={getInitials(name)}
      colorKey={name}
      size={size}
      borderRadius={radii.round}
    />
  );
}
