import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TOOLS } from '../../constants/tools';
import { useNextEvent } from '../../hooks/schedule/useNextEvent';
import { useToday } from '../../hooks/useToday';
import { Icon } from '../common';
import { DeskStatusItem } from '../desk/DeskStatusItem';
import { formatStartParts, getEventTitle } from './eventText';

export function DeskNextEventItem(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { event } = useNextEvent(today);
  if (!event) {
    return null;
  }
  const { icon, accent } = TOOLS.schedule;
  return (
    <DeskStatusItem
      icon={<Icon name={icon} accent={accent} size={20} />}
      value={formatStartParts(event, today).join(' ')}
      label={getEventTitle(event)}
      onPress={() => navigation.navigate('Schedule')}
    />
  );
}
