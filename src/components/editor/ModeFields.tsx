import type { ReactElement, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import type { GroupForm } from '@/hooks/useGroupForm';
import { LIMITS } from '@/lib/domain/limits';
import { countCharacters } from '@/lib/domain/text';
import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Input } from '@/ui/Input';
import { PressableScale } from '@/ui/PressableScale';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

const MODE_OPTIONS = [
  {
    mode: 'single',
    icon: 'phone-portrait-outline',
    title: 'One phone',
    description: 'Pass it around. Works offline.',
  },
  {
    mode: 'multi',
    icon: 'people-outline',
    title: 'Own phones',
    description: 'Everyone joins with a code.',
  },
] as const;

interface ModeFieldsProps {
  form: GroupForm;
  organizerNameRef: Ref<TextInput>;
}

/** The choice of mode and, in multi mode, the organizer's own name. */
export function ModeFields({ form, organizerNameRef }: ModeFieldsProps): ReactElement {
  const { values, errors, setValues } = form;
  return (
    <>
      <Section label="How will you draw?">
        <View role="radiogroup" aria-label="How will you draw?" className="flex-row gap-3">
          {MODE_OPTIONS.map(({ mode, icon, title, description }) => {
            const isSelected = mode === values.mode;
            const colorClassName = isSelected
              ? 'border-accent bg-accentTint'
              : 'border-border bg-surface';
            return (
              <PressableScale
                key={mode}
                role="radio"
                aria-checked={isSelected}
                containerClassName="flex-1"
                shouldFillContainer
                className={`gap-0.5 rounded-card border-[1.5px] p-3.5 ${colorClassName}`}
                playHaptic={playSelectionHaptic}
                onPress={() => setValues({ mode })}
              >
                <View className="flex-row justify-between pb-1.5">
                  <Icon name={icon} size={22} color="accentText" />
                  {isSelected && <Icon name="checkmark-circle" color="accentText" />}
                </View>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="secondary" color="textMuted">
                  {description}
                </Text>
              </PressableScale>
            );
          })}
        </View>
        {values.mode === 'multi' && (
          <Card className="mt-1">
            <SwitchRow
              title="I’m taking part"
              value={values.isTakingPart}
              onChange={(isTakingPart) => setValues({ isTakingPart })}
            />
          </Card>
        )}
      </Section>
      {values.mode === 'multi' && values.isTakingPart && (
        <Input
          ref={organizerNameRef}
          label="Your name"
          placeholder="As your friends know you"
          autoCapitalize="words"
          autoComplete="given-name"
          returnKeyType="done"
          value={values.organizerName}
          onChangeText={(organizerName) => setValues({ organizerName })}
          error={errors.organizerName}
          counter={{
            count: countCharacters(values.organizerName),
            limit: LIMITS.participantNameLength,
          }}
        />
      )}
    </>
  );
}
