import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/settings/settingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { ListItem, Switch } from '../ui';

/** A row that toggles the boolean setting `settingName`. */
export function SwitchItem({ settingName, ...itemProps }) {
  const dispatch = useDispatch();
  const isEnabled = useSelector(state => selectSettings(state)[settingName]);

  return (
    <ListItem
      role="switch"
      aria-checked={isEnabled}
      trailing={<Switch value={isEnabled} />}
      onPress={() => dispatch(updateSettings({ [settingName]: !isEnabled }))}
      {...itemProps}
    />
  );
}
