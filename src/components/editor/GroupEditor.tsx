import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { DeletionNote } from '@/components/group/DeletionNote';
import { RevealStylePicker } from '@/components/reveal/RevealStylePicker';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGroupForm } from '@/hooks/useGroupForm';
import { useRepositories, useServices } from '@/hooks/useServices';
import { formatShortDate } from '@/lib/domain/dates';
import { getDeletionDate, isDeletedBeforeExchange, MAX_GROUP_AGE_DAYS } from '@/lib/domain/expiry';
import { LIMITS } from '@/lib/domain/limits';
import { countCharacters } from '@/lib/domain/text';
import type { Group, Timestamp } from '@/lib/domain/types';
import type { NewGroup } from '@/lib/groups/GroupRepository';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { showDialog } from '@/ui/dialog';
import { Input } from '@/ui/Input';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { useIsCompact } from '@/ui/useIsCompact';

import { CurrencyPicker } from './CurrencyPicker';
import { ExchangeDateField } from './ExchangeDateField';
import { ModeFields } from './ModeFields';

function askAboutEarlyDeletion(expiresAt: Timestamp): Promise<'pickDate' | 'keepDate' | null> {
  const deletionDay = formatShortDate(getDeletionDate(expiresAt));
  return showDialog({
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'That date is too far away',
    message: `Groups are deleted after ${MAX_GROUP_AGE_DAYS} days. This one would be gone on ${deletionDay}, with its matches and wishes, before you have exchanged gifts.`,
    actions: [
      { value: 'pickDate', label: 'Pick an earlier date' },
      { value: 'keepDate', label: 'Keep this date', variant: 'destructive' },
    ],
    cancelLabel: null,
  });
}

/** Edits `group` or, without one, creates a group. */
export function GroupEditor({ group }: { group?: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { random } = useServices();
  const { groups } = useRepositories();
  const isCompact = useIsCompact();
  const form = useGroupForm(group);
  const { values, errors, setValues, expiresAt } = form;
  const allowLeaving = useDiscardGuard(form.isDirty);
  const [newGroupId] = useState(() => random.createUuid());
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const budgetRef = useRef<TextInput>(null);
  const organizerNameRef = useRef<TextInput>(null);

  const saveGroup = useAction(({ mode, organizerName, ...details }: Omit<NewGroup, 'id'>) =>
    group
      ? groups.updateGroup(group.id, details)
      : groups.createGroup({ ...details, id: newGroupId, mode, organizerName }),
  );

  async function submitForm(): Promise<void> {
    const result = form.validate();
    if (result === 'exchangeDate') return setIsDatePickerVisible(true);
    if (typeof result === 'string') {
      const inputRefs = { name: nameRef, budget: budgetRef, organizerName: organizerNameRef };
      return inputRefs[result].current?.focus();
    }
    if (isDeletedBeforeExchange(result.exchangeDate, expiresAt)) {
      const choice = await askAboutEarlyDeletion(expiresAt);
      if (choice !== 'keepDate') return setIsDatePickerVisible(choice === 'pickDate');
    }
    if (!(await saveGroup.run(result)) || !navigation.isFocused()) return;
    allowLeaving();
    if (group) navigation.goBack();
    else navigation.replace('Group', { groupId: newGroupId });
  }

  const columnClassName = isCompact ? '' : 'flex-1';
  return (
    <Screen
      header={<ScreenHeader title={group ? 'Edit group' : 'New group'} />}
      footer={
        <>
          {values.mode === 'multi' && <OfflineBanner message="Connection needed" />}
          <Button
            label={group ? 'Save' : 'Create group'}
            isLoading={saveGroup.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScroll>
        <Input
          ref={nameRef}
          label="Group name"
          placeholder="Family, Flat 4B, Book club…"
          autoFocus={!group}
          autoCapitalize="sentences"
          returnKeyType="done"
          value={values.name}
          onChangeText={(name) => setValues({ name })}
          error={errors.name}
          counter={{ count: countCharacters(values.name), limit: LIMITS.groupNameLength }}
        />
        <View className={isCompact ? 'gap-5' : 'flex-row gap-3'}>
          <View className={columnClassName}>
            <Input
              ref={budgetRef}
              label="Budget"
              placeholder="None"
              inputMode="decimal"
              selectTextOnFocus
              value={values.budgetText}
              onChangeText={(budgetText) => setValues({ budgetText })}
              error={errors.budget}
              trailing={
                <CurrencyPicker
                  value={values.currency}
                  onChange={(currency) => setValues({ currency })}
                />
              }
            />
          </View>
          <View className={columnClassName}>
            <ExchangeDateField
              value={values.exchangeDate}
              onChange={(exchangeDate) => setValues({ exchangeDate })}
              error={errors.exchangeDate}
              isPickerVisible={isDatePickerVisible}
              setIsPickerVisible={setIsDatePickerVisible}
            />
          </View>
        </View>
        <View className="-mt-2">
          <DeletionNote exchangeDate={values.exchangeDate} expiresAt={expiresAt} />
        </View>
        {!group && <ModeFields form={form} organizerNameRef={organizerNameRef} />}
        <RevealStylePicker
          label="Reveal style"
          value={values.revealStyle}
          onChange={(revealStyle) => setValues({ revealStyle })}
        />
      </ScreenScroll>
    </Screen>
  );
}
