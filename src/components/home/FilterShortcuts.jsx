import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ALL_SONGS_SOURCE } from '../../domain/library/songSources';
import { listSupportedOptions } from '../../domain/providers';
import { selectCapabilities } from '../../store/app/appSelectors';
import { Chip } from '../ui';
import { HorizontalRow } from './HorizontalRow';

const SHORTCUTS = [
  { facet: 'all', label: 'Filters', icon: 'filter' },
  { facet: 'genre', label: 'Genre' },
  { facet: 'decade', label: 'Decade' },
  { facet: 'playCount', label: 'Plays', needsPlayData: true },
  { facet: 'lastPlayed', label: 'Last played', needsPlayData: true },
];

export function FilterShortcuts() {
  const navigation = useNavigation();
  const capabilities = useSelector(selectCapabilities);

  return (
    <HorizontalRow>
      {listSupportedOptions(SHORTCUTS, capabilities).map(({ facet, label, icon }) => (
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
