import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { ListGroup, ListItem } from '../ui';
import { SwitchItem } from './SwitchItem';

export function SortingSettings({ onEditPlaylistName, onEditForgottenMonths }) {
  const { sortOutPlaylistName, forgottenMonths } = useSelector(selectSettings);
  const { hasPlayData } = useSelector(selectCapabilities);

  return (
    <ListGroup title="Sorting">
      <ListItem
        icon="archive"
        title="Sort-out playlist"
        subtitle={sortOutPlaylistName}
        onPress={onEditPlaylistName}
        testID="playlist-name-row"
      />
      {hasPlayData && (
        <ListItem
          icon="clock"
          title="Forgotten songs"
          subtitle={`Not played for ${formatCount(forgottenMonths, 'month')}`}
          onPress={onEditForgottenMonths}
          testID="forgotten-row"
        />
      )}
      <SwitchItem
        settingName="autoPreview"
        icon="play"
        title="Auto-preview"
        subtitle="Play each song as it appears"
        testID="auto-preview-switch"
      />
      <SwitchItem
        settingName="isHapticsEnabled"
        icon="vibrate"
        title="Haptics"
        subtitle="Feel a tap as you swipe"
        testID="haptics-switch"
      />
    </ListGroup>
  );
}
