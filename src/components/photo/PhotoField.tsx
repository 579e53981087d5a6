import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { showErrorToast } from '@/hooks/useAction';
import { useIsDeliveryDelayed } from '@/hooks/useIsDeliveryDelayed';
import { getMessageForCode } from '@/lib/domain/errors';
import type { Group, Participant } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { Chip, type ChipProps } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

import { usePhotoEditor } from './usePhotoEditor';

const AVATAR_SIZE = 112;
const SAVING_CHIP: ChipProps = { icon: 'cloud-upload-outline', label: 'Saving…' };
const WAITING_CHIP: ChipProps = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  label: 'Waiting for connection',
};

interface PhotoFieldProps {
  group: Group;
  participant: Participant;
}

/** A participant's large avatar, which opens the menu to take, choose or remove their photo. */
export function PhotoField({ group, participant }: PhotoFieldProps): ReactElement {
  const { name, photo, photoDelivery } = participant;
  const { onAccent } = usePalette();
  const isDelayed = useIsDeliveryDelayed(photoDelivery);
  const { openMenu, isPending } = usePhotoEditor(group, participant);
  const label = photo ? 'Change photo' : 'Add a photo';

  return (
    <View className="items-center gap-2">
      <PressableScale
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        className="items-center gap-2.5"
        onPress={() => void openMenu().catch(showErrorToast)}
      >
        <View>
          <Avatar name={name} photo={photo} size={AVATAR_SIZE} />
          <View className="absolute -bottom-1 -right-1 h-11 w-11 items-center justify-center rounded-pill border-[3px] border-background bg-accent">
            {isPending ? (
              <ActivityIndicator aria-hidden color={onAccent} />
            ) : (
              <Icon name="camera" size={19} color="onAccent" />
            )}
          </View>
        </View>
        <Text variant="secondaryStrong" color="accentText">
          {label}
        </Text>
      </PressableScale>
      {photoDelivery.status === 'queued' && <Chip {...(isDelayed ? WAITING_CHIP : SAVING_CHIP)} />}
      {photoDelivery.status === 'refused' && (
        <Text role="alert" variant="secondary" color="danger" className="text-center">
          The group didn’t get this change. {getMessageForCode(photoDelivery.errorCode)}
        </Text>
      )}
    </View>
  );
}
