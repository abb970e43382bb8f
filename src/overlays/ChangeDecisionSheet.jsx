import { useSelector } from 'react-redux';
import { DECISION_STYLES } from '../components/song/decisionStyles';
import { IconBadge, ListItem, RadioItem } from '../components/ui';
import { DECISION_LABELS, getTitleLabel } from '../domain/formatting/songLabels';
import { useOpenStoreLink } from '../hooks/useOpenStoreLink';
import { selectIsPro } from '../store/entitlement/entitlementSlice';
import { selectSongById } from '../store/library/librarySelectors';
import { Sheet } from './Sheet';

const OPTIONS = [
  { type: 'sortOut', description: 'Goes to the playlist' },
  { type: 'keep', description: 'Stays, and leaves your lists' },
  { type: 'bookmark', description: 'Decide another day' },
];

/** `decision` stays set while the sheet closes, so its content does not change mid-animation. */
export function ChangeDecisionSheet({ isVisible, decision, onSelect, onClose }) {
  const isPro = useSelector(selectIsPro);
  const song = useSelector(state => selectSongById(state, decision?.songId));
  const openStoreLink = useOpenStoreLink(song);
  const isCharged = type => !isPro && decision?.type === 'bookmark' && type !== 'bookmark';

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={decision ? getTitleLabel(decision.songSnapshot) : ''}
      testID="change-decision-sheet"
    >
      {OPTIONS.map(({ type, description }) => (
        <RadioItem
          key={type}
          isSelected={type === decision?.type}
          leading={<IconBadge {...DECISION_STYLES[type]} />}
          title={DECISION_LABELS[type]}
          subtitle={isCharged(type) ? `${description} · uses 1 action` : description}
          onPress={() => (type === decision.type ? onClose() : onSelect(type))}
          testID={`change-to-${type}`}
        />
      ))}
      {openStoreLink && (
        <ListItem
          leading={<IconBadge icon="externalLink" color="textPrimary" backgroundColor="border" />}
          title="Open in Apple Music"
          hasChevron={false}
          onPress={openStoreLink}
        />
      )}
    </Sheet>
  );
}
