import { accents } from '../../constants/theme';
import type { ContactChannel } from '../../types/contact';
import type { IconName } from '../../types/icon';

export const CHANNELS: readonly ContactChannel[] = ['phones', 'emails'];

export const CHANNEL_BADGES: Record<
  ContactChannel,
  { icon: IconName; accent: string }
> = {
  phones: { icon: 'call', accent: accents.emerald },
  emails: { icon: 'mail', accent: accents.blue },
};
