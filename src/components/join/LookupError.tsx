import type { ReactElement } from 'react';

import { type AppErrorCode, getMessageForCode } from '@/lib/domain/errors';
import { Notice } from '@/ui/Notice';

/** Why a join code could not be looked up. */
export function LookupError({ code }: { code: AppErrorCode }): ReactElement {
  switch (code) {
    case 'offline':
      return (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          title="Connection needed"
          message="Joining takes the internet. Reconnect, then try again."
        />
      );
    case 'group_not_found':
      return (
        <Notice
          icon="search"
          tone="danger"
          title="Group not found"
          message="Check the code with your organizer. The group may also have ended."
        />
      );
    case 'rate_limited':
      return (
        <Notice
          icon="hourglass-outline"
          tone="warning"
          title="Too many attempts"
          message="Wait a minute, then try again."
        />
      );
    default:
      return <Notice icon="alert-circle" tone="danger" message={getMessageForCode(code)} />;
  }
}
