import type { ReactElement } from 'react';

import { DAYS_KEPT_AFTER_EXCHANGE, MAX_GROUP_AGE_DAYS } from '@/lib/domain/expiry';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

/** docs/privacy.md gives the details behind each statement. */
const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'person-outline',
    title: 'No account',
    text: 'We never ask for an e-mail address or a phone number, and we show no ads.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'One phone',
    text: 'Nothing is sent to us. Photos stay on this phone and are left out of its backups.',
  },
  {
    icon: 'people-outline',
    title: 'Own phones',
    text: 'Our server keeps the group, its names, photos, wishes and matches. Only you see your match, and only your giver sees your wishes.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleted automatically',
    text: `A group is erased ${DAYS_KEPT_AFTER_EXCHANGE} days after its exchange, or ${MAX_GROUP_AGE_DAYS} days after it was created if that comes first. This phone erases its copy when you next open the app.`,
  },
];

interface PrivacySheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function PrivacySheet({ isVisible, onClose }: PrivacySheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title="Your privacy"
      onClose={onClose}
      footer={<Button label="Got it" variant="secondary" onPress={onClose} />}
    >
      <RowGroup>
        {STATEMENTS.map(({ icon, title, text }) => (
          <Row
            key={title}
            title={title}
            subtitle={text}
            leading={<IconCircle icon={icon} tone="success" />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
