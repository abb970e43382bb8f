import { useOpenStoreLink } from '../../hooks/useOpenStoreLink';
import { IconButton } from '../ui';

export function StoreLinkButton({ song }) {
  const openStoreLink = useOpenStoreLink(song);
  return (
    openStoreLink && (
      <IconButton
        icon="externalLink"
        iconSize={20}
        color="textSecondary"
        label="Open in Apple Music"
        onPress={openStoreLink}
        testID="store-link-button"
      />
    )
  );
}
