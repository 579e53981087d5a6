import { memo, type ReactElement } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { formatCount, formatNameList } from '@/lib/domain/text';
import type { Participant } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';

import type { ExclusionItem } from './exclusionItems';
import { SwipeToRemove } from './SwipeToRemove';
import type { RemoveExclusions } from './useRemoveExclusions';

const MAX_TITLE_NAME_COUNT = 5;
const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove' }];

/** Two avatars that overlap diagonally in the space of one. */
function PairAvatars({ members }: { members: readonly Participant[] }): ReactElement {
  return (
    <View className="h-10 w-10">
      {members.map(({ id, name, photo }, index) => (
        <View
          key={id}
          className={`absolute rounded-pill border-2 border-surface ${index === 0 ? '-left-1 -top-1' : '-bottom-1 -right-1'}`}
        >
          <Avatar name={name} photo={photo} size={27} />
        </View>
      ))}
    </View>
  );
}

interface ExclusionRowProps {
  item: ExclusionItem;
  isExpanded: boolean;
  isSwipeable: boolean;
  onToggle(key: string): void;
  /** Null if the viewer cannot edit exclusions. */
  onRemove: RemoveExclusions | null;
}

export const ExclusionRow = memo(function ExclusionRow({
  item: { kind, key, members, exclusions },
  isExpanded,
  isSwipeable,
  onToggle,
  onRemove,
}: ExclusionRowProps): ReactElement {
  const title = formatNameList(
    members.map(({ name }) => name),
    MAX_TITLE_NAME_COUNT,
  );
  const pairCount = formatCount(exclusions.length, 'pair');
  const removeItem = onRemove && (() => onRemove(exclusions, members));

  if (kind === 'removeAll') {
    return (
      <View className="pl-5">
        <Row
          title={`Remove all ${pairCount}`}
          titleColor="danger"
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          trailing={null}
          onPress={removeItem ?? undefined}
        />
      </View>
    );
  }

  const actionProps: AccessibilityProps | null = removeItem && {
    accessibilityActions: REMOVE_ACTIONS,
    onAccessibilityAction: removeItem,
  };
  const row =
    kind === 'household' ? (
      <Row
        title={title}
        subtitle={`All kept apart · ${pairCount}`}
        leading={<IconCircle icon="home-outline" tone="violet" />}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        aria-expanded={isExpanded}
        onPress={() => onToggle(key)}
        {...actionProps}
      />
    ) : (
      <View className={`flex-row items-center pr-1 ${kind === 'nestedPair' ? 'pl-5' : ''}`}>
        <View className="-mr-3 flex-1">
          <Row
            accessible
            title={title}
            subtitle={kind === 'pair' ? 'Won’t draw each other' : undefined}
            leading={<PairAvatars members={members} />}
            {...actionProps}
          />
        </View>
        {removeItem && (
          <IconButton variant="plain" icon="close" label={`Remove ${title}`} onPress={removeItem} />
        )}
      </View>
    );
  return removeItem && isSwipeable ? (
    <SwipeToRemove onRemove={removeItem}>{row}</SwipeToRemove>
  ) : (
    row
  );
});
