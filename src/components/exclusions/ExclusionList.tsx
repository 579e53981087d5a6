import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { filterByName, formatCount } from '@/lib/domain/text';
import type { Group } from '@/lib/domain/types';
import { groupIntoHouseholds } from '@/lib/draw/households';
import { CardSegment } from '@/ui/Card';
import { EmptyState, IconIllustration } from '@/ui/EmptyState';
import { Footnote } from '@/ui/Notice';
import { ScreenList } from '@/ui/Screen';
import { MIN_SEARCHABLE_COUNT, SearchInput } from '@/ui/SearchInput';
import { Section } from '@/ui/Section';
import { useIsAfterFirstRender } from '@/ui/useIsAfterFirstRender';

import { DrawStatus } from './DrawStatus';
import { createExclusionItems } from './exclusionItems';
import { ExclusionRow } from './ExclusionRow';
import { NoSearchResults } from './NoSearchResults';
import { useRemoveExclusions } from './useRemoveExclusions';

interface ExclusionListProps {
  group: Group;
  isEditable: boolean;
}

/** The draw's status above the exclusions of `group`, with each household collapsed to one row. */
export function ExclusionList({ group, isEditable }: ExclusionListProps): ReactElement {
  const { participants, exclusions } = group;
  const removeExclusions = useRemoveExclusions(group.id);
  const onRemove = isEditable ? removeExclusions : null;
  const isSwipeable = useIsAfterFirstRender();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const toggleHousehold = useCallback(
    (key: string) => setExpandedKey((current) => (current === key ? null : key)),
    [],
  );

  const households = useMemo(
    () => groupIntoHouseholds(participants, exclusions),
    [participants, exclusions],
  );
  const items = useMemo(() => {
    const matchingIds = new Set(filterByName(participants, deferredQuery).map(({ id }) => id));
    return createExclusionItems(households, { matchingIds, expandedKey, isEditable });
  }, [households, participants, deferredQuery, expandedKey, isEditable]);

  const hasExclusions = exclusions.length > 0;
  const isSearchable = exclusions.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <ScreenList
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <ExclusionRow
            item={item}
            isExpanded={item.key === expandedKey}
            isSwipeable={isSwipeable}
            onToggle={toggleHousehold}
            onRemove={onRemove}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          <DrawStatus group={group} onRemove={onRemove} />
          {hasExclusions && isSearchable && <SearchInput value={query} onChangeText={setQuery} />}
          {hasExclusions && (
            <Section
              className="pt-2"
              label={`Kept apart · ${formatCount(exclusions.length, 'pair')}`}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        hasExclusions ? (
          <NoSearchResults message="No exclusion has that name." />
        ) : (
          <EmptyState
            illustration={<IconIllustration icon="git-compare-outline" />}
            title="Anyone can draw anyone"
            message={
              isEditable
                ? 'Keep a couple or a whole household apart, and they won’t draw each other.'
                : 'Nobody in this group is kept apart.'
            }
          />
        )
      }
      ListFooterComponent={
        isEditable && items.length > 0 ? (
          <View className="pt-3">
            <Footnote icon="arrow-back" text="Swipe a row left to remove it." />
          </View>
        ) : null
      }
    />
  );
}
