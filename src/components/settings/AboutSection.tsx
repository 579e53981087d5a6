import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HowDrawWorksSheet } from '@/components/draw/HowDrawWorksSheet';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { PrivacySheet } from './PrivacySheet';
import { RateAppRow } from './RateAppRow';

export function AboutSection(): ReactElement {
  const [visibleSheet, setVisibleSheet] = useState<'draw' | 'privacy' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <Section label="About">
      <RowGroup>
        <RateAppRow />
        <Row
          title="How the draw works"
          leading={<IconCircle icon="shuffle" tone="violet" />}
          onPress={() => setVisibleSheet('draw')}
        />
        <Row
          title="Your privacy"
          leading={<IconCircle icon="shield-checkmark-outline" tone="success" />}
          onPress={() => setVisibleSheet('privacy')}
        />
      </RowGroup>
      <View className="pt-3">
        <Text variant="secondaryStrong" color="textMuted" className="text-center">
          Giftwink {Constants.expoConfig?.version}
        </Text>
        <Text variant="secondary" color="textMuted" className="text-center">
          Secret Santa with no accounts and no peeking.
        </Text>
      </View>
      <HowDrawWorksSheet isVisible={visibleSheet === 'draw'} onClose={closeSheet} />
      <PrivacySheet isVisible={visibleSheet === 'privacy'} onClose={closeSheet} />
    </Section>
  );
}
