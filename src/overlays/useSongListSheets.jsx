import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

/**
 * Returns the filter and sort `sheets` of `list`, the result of `useSongList`, and their openers.
 * With `openFacet`, the filter sheet starts open.
 */
export function useSongListSheets({ songList, criteria, updateCriteria }, openFacet) {
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState(openFacet ? 'filter' : null);
  const [filterOpenCount, setFilterOpenCount] = useState(0);
  const isEntrySheet = Boolean(openFacet) && filterOpenCount === 0;

  function openSheet(name) {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  function applyCriteria(fields) {
    updateCriteria(fields);
    setVisibleSheet(null);
  }

  function cancelFilter() {
    setVisibleSheet(null);
    // The route was opened for `openFacet`, so cancelling pops it, unless Back already has.
    if (isEntrySheet && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const sheets = (
    <>
      {(isEntrySheet || filterOpenCount > 0) && (
        <FilterSheet
          key={filterOpenCount}
          isVisible={visibleSheet === 'filter'}
          songList={songList}
          initialFilter={criteria.filter}
          firstFacet={isEntrySheet ? openFacet : null}
          onApply={filter => applyCriteria({ filter })}
          onClose={cancelFilter}
        />
      )}
      <SortSheet
        isVisible={visibleSheet === 'sort'}
        order={criteria.order}
        onSelect={order => applyCriteria({ order })}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );

  return {
    sheets,
    openSortSheet: () => openSheet('sort'),
    openFilterSheet() {
      setFilterOpenCount(filterOpenCount + 1);
      openSheet('filter');
    },
  };
}
