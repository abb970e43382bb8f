import { Icon } from './Icon';
import { ListItem } from './ListItem';

export function RadioItem({ isSelected, ...itemProps }) {
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="accentStrong" />}
      hasChevron={false}
      {...itemProps}
    />
  );
}
