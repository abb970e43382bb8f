import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings/settingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { ListItem, Switch } from '../ui';

/** A row that toggles the boolean setting `settingName`. `onEnable` takes over turning it on. */
export function SwitchItem({ settingName, onEnable, ...itemProps }) {
  const dispatch = useDispatch();
  const isEnabled = useSelector(state => selectSettings(state)[settingName]);

  function toggleSetting() {
    if (onEnable && !isEnabled) {
      onEnable(settingName);
    } else {
      dispatch(updateSettings({ [settingName]: !isEnabled }));
    }
  }

  return (
    <ListItem
      role="switch"
      aria-checked={isEnabled}
      trailing={<Switch value={isEnabled} />}
      onPress={toggleSetting}
      {...itemProps}
    />
  );
}
