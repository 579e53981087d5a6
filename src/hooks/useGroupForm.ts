import { useState } from 'react';

import { getCurrency } from '@/lib/domain/currencies';
import { countDaysUntil, getDefaultExchangeDate } from '@/lib/domain/dates';
import { getExpiresAt } from '@/lib/domain/expiry';
import {
  budgetSchema,
  groupNameSchema,
  participantNameSchema,
  validateField,
} from '@/lib/domain/schemas';
import type { Group, GroupDetails, GroupMode, Timestamp } from '@/lib/domain/types';
import type { NewGroup } from '@/lib/groups/GroupRepository';

import { useDeviceState } from './useDeviceState';
import { useNow } from './useNow';
import { useServices } from './useServices';

interface GroupFormValues extends Omit<GroupDetails, 'budgetAmount'> {
  budgetText: string;
  mode: GroupMode;
  isTakingPart: boolean;
  organizerName: string;
}

type ValidatedField = 'name' | 'budget' | 'exchangeDate' | 'organizerName';

export interface GroupForm {
  values: GroupFormValues;
  setValues(changes: Partial<GroupFormValues>): void;
  /** Empty until the first call of `validate`. */
  errors: Partial<Record<ValidatedField, string | null>>;
  isDirty: boolean;
  expiresAt: Timestamp;
  /** Shows the errors. Returns the normalized fields, or the name of the first invalid one. */
  validate(): Omit<NewGroup, 'id'> | ValidatedField;
}

function formatBudgetText(amount: number): string {
  if (amount === 0) return '';
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(2);
}

/** The state of the group editor, for `group` or, without one, for a new group. */
export function useGroupForm(group: Group | undefined): GroupForm {
  const now = useNow();
  const { regionCurrency } = useServices();
  const defaultRevealStyle = useDeviceState((state) => state.defaultRevealStyle);
  const [changes, setChanges] = useState<Partial<GroupFormValues>>({});
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const currency = getCurrency(changes.currency ?? group?.currency ?? regionCurrency);
  const values: GroupFormValues = {
    name: group?.name ?? '',
    budgetText: formatBudgetText(group?.budgetAmount ?? currency.defaultBudget),
    currency: currency.code,
    exchangeDate: group?.exchangeDate ?? getDefaultExchangeDate(now),
    revealStyle: group?.revealStyle ?? defaultRevealStyle,
    mode: group?.mode ?? 'single',
    isTakingPart: group === undefined,
    organizerName: '',
    ...changes,
  };

  const name = validateField(groupNameSchema, values.name);
  const budget = validateField(budgetSchema, values.budgetText);
  const organizerName =
    values.mode === 'multi' && values.isTakingPart
      ? validateField(participantNameSchema, values.organizerName)
      : { value: null, error: null };
  const isDatePast =
    values.exchangeDate !== group?.exchangeDate && countDaysUntil(values.exchangeDate, now) < 0;

  return {
    values,
    setValues: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    errors: areErrorsShown
      ? {
          name: name.error,
          budget: budget.error,
          organizerName: organizerName.error,
          exchangeDate: isDatePast ? 'Pick today or a later day.' : null,
        }
      : {},
    isDirty: group ? Object.keys(changes).length > 0 : values.name.trim() !== '',
    expiresAt: getExpiresAt(values.exchangeDate, group?.createdAt ?? now.toISOString()),
    validate() {
      setAreErrorsShown(true);
      if (name.error !== null) return 'name';
      if (budget.error !== null) return 'budget';
      if (isDatePast) return 'exchangeDate';
      if (organizerName.error !== null) return 'organizerName';
      return {
        name: name.value,
        budgetAmount: budget.value,
        currency: values.currency,
        exchangeDate: values.exchangeDate,
        revealStyle: values.revealStyle,
        mode: values.mode,
        organizerName: organizerName.value,
      };
    },
  };
}
