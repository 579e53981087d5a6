import * as Clipboard from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CodeInput } from '@/components/join/CodeInput';
import { LookupError } from '@/components/join/LookupError';
import { ScannerPanel } from '@/components/join/ScannerPanel';
import { Gift } from '@/components/reveal/Gift';
import { useAction } from '@/hooks/useAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useCodeLookup } from '@/hooks/useCodeLookup';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/Input';
import { Footnote } from '@/ui/Notice';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function JoinScreen(): ReactElement {
  const isOnline = useIsOnline();
  const lookup = useCodeLookup();
  const cameraPermission = useCameraPermission();
  const [isScanning, setIsScanning] = useState(false);
  const pasteCode = useAction(async () => lookup.changeText(await Clipboard.getStringAsync()));
  const errorCode = isOnline ? lookup.lookupError : 'offline';

  return (
    <Screen
      header={<ScreenHeader title="Join a group" />}
      footer={
        isScanning ? (
          <Button label="Type the code" variant="secondary" onPress={() => setIsScanning(false)} />
        ) : (
          <Button
            label="Join"
            variant={isOnline ? 'primary' : 'dimmed'}
            isLoading={lookup.isPending}
            onPress={lookup.submit}
          />
        )
      }
    >
      <ScreenScroll>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text role="heading" variant="heading">
              {isScanning ? 'Scan the QR code' : 'Enter your code'}
            </Text>
            <Text color="textMuted">It’s in your invite.</Text>
          </View>
          <View className="rotate-6">
            <Gift styleId="candyCane" size={68} />
          </View>
        </View>
        {isScanning ? (
          <ScannerPanel
            onCode={(code) => {
              setIsScanning(false);
              lookup.changeText(code);
            }}
          />
        ) : (
          <>
            <View className="gap-3">
              <CodeInput
                code={lookup.code}
                hasError={lookup.inputError !== null || errorCode === 'group_not_found'}
                onChangeText={lookup.changeText}
                onSubmit={lookup.submit}
              />
              {lookup.inputError !== null && <FieldError message={lookup.inputError} />}
              {errorCode !== null && <LookupError code={errorCode} />}
            </View>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Paste"
                icon="clipboard-outline"
                variant="secondary"
                size="small"
                containerClassName="grow"
                onPress={() => pasteCode.run()}
              />
              {!cameraPermission.isDenied && (
                <Button
                  label="Scan QR code"
                  icon="scan-outline"
                  variant="secondary"
                  size="small"
                  containerClassName="grow"
                  onPress={async () => setIsScanning(await cameraPermission.request())}
                />
              )}
            </View>
            {cameraPermission.isDenied && (
              <Footnote
                icon="videocam-off-outline"
                text="The camera is off for Giftwink, so type or paste the code."
              />
            )}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
