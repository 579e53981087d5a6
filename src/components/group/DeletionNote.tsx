import type { ReactElement } from 'react';

import { formatShortDate } from '@/lib/domain/dates';
import { getDeletionDate, isDeletedBeforeExchange, MAX_GROUP_AGE_DAYS } from '@/lib/domain/expiry';
import type { CalendarDate, Timestamp } from '@/lib/domain/types';
import { Footnote, Notice } from '@/ui/Notice';

interface DeletionNoteProps {
  exchangeDate: CalendarDate;
  expiresAt: Timestamp;
}

/** The day on which a group is deleted, as a warning if that is before its exchange is over. */
export function DeletionNote({ exchangeDate, expiresAt }: DeletionNoteProps): ReactElement {
  const deletionDay = formatShortDate(getDeletionDate(expiresAt));
  if (!isDeletedBeforeExchange(exchangeDate, expiresAt)) {
    return (
      <Footnote icon="shield-checkmark-outline" text={`Everything is deleted on ${deletionDay}.`} />
    );
  }
  return (
    <Notice
      icon="hourglass-outline"
      tone="warning"
      title={`Deleted on ${deletionDay}`}
      message={`Groups last ${MAX_GROUP_AGE_DAYS} days, so matches and wishes won’t last through the exchange.`}
    />
  );
}
