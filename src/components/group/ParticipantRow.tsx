import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Participant } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { CardSegment } from '@/ui/Card';
import { Chip, type ChipProps } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';

const STATUS_CHIPS = {
  notJoined: { label: 'Not joined', tone: 'neutral' },
  joined: { label: 'Joined', icon: 'checkmark', tone: 'success' },
  seen: { label: 'Seen', icon: 'checkmark', tone: 'success' },
} as const satisfies Record<string, ChipProps>;

export type ParticipantStatus = keyof typeof STATUS_CHIPS;

interface ParticipantRowProps {
  groupId: string;
  participant: Participant;
  isViewer: boolean;
  subtitle: string | undefined;
  status: ParticipantStatus | null;
  isEditable: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const ParticipantRow = memo(function ParticipantRow({
  groupId,
  participant,
  isViewer,
  subtitle,
  status,
  isEditable,
  isFirst,
  isLast,
}: ParticipantRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { id: participantId, name, photo } = participant;
  const openEditor = (): void =>
    navigation.navigate('ParticipantEditor', { groupId, participantId });
  const title = isViewer ? `${name} (you)` : name;
  const chip = status && STATUS_CHIPS[status];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        testID={`participant-${name}`}
        accessible
        role={isEditable ? 'button' : 'group'}
        aria-label={[title, chip?.label, subtitle].filter(Boolean).join(', ')}
        title={title}
        subtitle={subtitle}
        subtitleLineCount={2}
        leading={<Avatar name={name} photo={photo} />}
        onPress={isEditable ? openEditor : undefined}
        trailing={
          <View className="max-w-[45%] flex-row items-center gap-1">
            {chip && <Chip {...chip} />}
            {isEditable && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </View>
        }
      />
    </CardSegment>
  );
});
