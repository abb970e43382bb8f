import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { EmptyState } from '../ui';
import { DuplicateGroup } from './DuplicateGroup';
import { GroupListHeader } from './GroupListHeader';

const EMPTY_SECTIONS = {
  identical: {
    title: 'No identical copies left',
    actionLabel: 'See other versions',
    nextKind: 'alternate',
  },
  alternate: {
    title: 'No other versions left',
    actionLabel: 'See identical copies',
    nextKind: 'identical',
  },
};

// Anchoring to the first visible group would scroll the list when that group is resolved.
const NO_ANCHORING = { disabled: true };

const getGroupId = group => group.id;

export function GroupList({ openGroups, actions, bulkResolution, footer, paddingBottom }) {
  const [matchKind, setMatchKind] = useState(
    openGroups.identical.length > 0 ? 'identical' : 'alternate',
  );
  const { title, actionLabel, nextKind } = EMPTY_SECTIONS[matchKind];

  const renderGroup = useCallback(
    ({ item }) => (
      <DuplicateGroup group={item} onKeepOne={actions.keepOne} onKeepAll={actions.keepAll} />
    ),
    [actions],
  );

  return (
    <FlashList
      data={openGroups[matchKind]}
      keyExtractor={getGroupId}
      renderItem={renderGroup}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <GroupListHeader
          openGroups={openGroups}
          matchKind={matchKind}
          onMatchKindChange={setMatchKind}
          bulkResolution={bulkResolution}
        />
      }
      ListEmptyComponent={
        <EmptyState
          illustration="noDuplicates"
          title={title}
          actionLabel={actionLabel}
          onAction={() => setMatchKind(nextKind)}
          testID="empty-section"
        />
      }
      ListFooterComponent={footer}
      testID="duplicate-group-list"
    />
  );
}
