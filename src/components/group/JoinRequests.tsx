import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useServices';
import type { Group, NamedEntry } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const DECISIONS = [
  { decision: 'declined', label: 'Decline', variant: 'secondary' },
  { decision: 'approved', label: 'Approve', variant: 'primary' },
] as const;

function JoinRequestRow({
  groupId,
  request,
}: {
  groupId: string;
  request: NamedEntry;
}): ReactElement {
  const { memberships } = useRepositories();
  const answerRequest = useAction(memberships.answerJoinRequest);
  return (
    <>
      <Row
        title={request.name}
        subtitle="Asks to be added"
        leading={<Avatar name={request.name} />}
      />
      <View className="flex-row gap-2 px-4 pb-3">
        {DECISIONS.map(({ decision, label, variant }) => (
          <Button
            key={decision}
            label={label}
            accessibleName={`${label} ${request.name}`}
            variant={variant}
            size="small"
            containerClassName="flex-1"
            isDisabled={answerRequest.isPending}
            onPress={() => answerRequest.run(groupId, request.id, decision)}
          />
        ))}
      </View>
    </>
  );
}

export function JoinRequests({ group }: { group: Group }): ReactElement | null {
  if (group.joinRequests.length === 0) return null;
  return (
    <Section label={`Join requests · ${group.joinRequests.length}`}>
      <RowGroup>
        {group.joinRequests.map((request) => (
          <JoinRequestRow key={request.id} groupId={group.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}
