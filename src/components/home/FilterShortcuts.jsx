import { useNavigation } from '@react-navigation/native';
import { ALL_SONGS_SOURCE } from '../../domain/library/songSources';
import { listSupportedOptions } from '../../domain/providers';
import { Chip } from '../ui';
import { HorizontalRow } from './HorizontalRow';

const SHORTCUTS = [
  { facet: 'all', label: 'Filters', icon: 'filter' },
  { facet: 'genre', label: 'Genre' },
  { facet: 'decade', label: 'Decade' },
  { facet: 'playCount', label: 'Plays', needsPlayData: true },
  { facet: 'lastPlayed', label: 'Last played', needsPlayData: true },
];

export function FilterShortcuts({ hasPlayData }) {
  const navigation = useNavigation();

  return (
    <HorizontalRow>
      {listSupportedOptions(SHORTCUTS, { hasPlayData }).map(({ facet, label, icon }) => (
        <Chip
          key={facet}
          label={label}
          icon={icon}
          onPress={() =>
            navigation.navigate('SongList', { source: ALL_SONGS_SOURCE, openFacet: facet })
          }
          testID={`filter-shortcut-${facet}`}
        />
      ))}
    </HorizontalRow>
  );
}
