import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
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

// One group nearly fills the screen, so the default batches would render ten screens at once.
const WINDOW_PROPS = { initialNumToRender: 2, maxToRenderPerBatch: 1, windowSize: 5 };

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
    <FlatList
      data={openGroups[matchKind]}
      keyExtractor={getGroupId}
      renderItem={renderGroup}
      {...WINDOW_PROPS}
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
