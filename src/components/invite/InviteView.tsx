import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { JoinProgress } from '@/components/group/JoinProgress';
import { JoinRequests } from '@/components/group/JoinRequests';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { formatInviteMessage } from '@/lib/domain/joinCode';
import type { Group } from '@/lib/domain/types';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { CodeBoxes } from './CodeBoxes';

const MAX_QR_SIZE = 184;
const QR_HEIGHT_RATIO = 0.22;

export function InviteView({ group }: { group: Group }): ReactElement {
  const { shareSheet } = useServices();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const joinCode = group.joinCode ?? '';
  const shareInvite = useAction(() =>
    shareSheet.shareText(formatInviteMessage(group.name, joinCode)),
  );
  const copyCode = useAction(async () => {
    await Clipboard.setStringAsync(joinCode);
    showToast({ message: 'Code copied' });
  });

  return (
    <Screen
      header={<ScreenHeader title="Invite" />}
      footer={
        <Button label="Share invite" icon="share-outline" onPress={() => shareInvite.run()} />
      }
    >
      <ScreenScroll>
        <OfflineBanner message="Offline. The count may be out of date." />
        <Card className="items-center gap-4 rounded-sheet px-5 pb-5 pt-6">
          <View className="w-full gap-1">
            <Text role="heading" variant="heading" className="text-center">
              {group.name}
            </Text>
            <Text variant="secondary" color="textMuted" className="text-center">
              Scan, or type the code in Giftwink
            </Text>
          </View>
          <View accessible role="img" aria-label="QR code" className="rounded-card bg-white p-4">
            <QRCode
              value={joinCode}
              size={Math.min(MAX_QR_SIZE, Math.round(height * QR_HEIGHT_RATIO))}
              color={palette.ink}
              backgroundColor={palette.white}
            />
          </View>
          <View
            accessible
            role="img"
            aria-label={`Join code ${Array.from(joinCode).join(' ')}`}
            className="w-full"
          >
            <CodeBoxes code={joinCode} />
          </View>
          <Button
            label="Copy code"
            icon="copy-outline"
            variant="secondary"
            size="small"
            onPress={() => copyCode.run()}
          />
        </Card>
        {group.participants.length > 0 && (
          <Card>
            <JoinProgress participants={group.participants} />
          </Card>
        )}
        <JoinRequests group={group} />
      </ScreenScroll>
    </Screen>
  );
}
