import { StyleSheet, View } from 'react-native';
import { formatPlayCount } from '../../domain/formatting/formatSongFacts';
import {
  DECISION_LABELS,
  getArtistLabel,
  getTitleLabel,
  joinLabels,
} from '../../domain/formatting/songLabels';
import { spacing } from '../../theme';
import { DECISION_STYLES } from '../song/decisionStyles';
import { StoreLinkButton } from '../song/StoreLinkButton';
import { CHECKBOX_WIDTH, SelectableSongRow } from '../songList/SelectableSongRow';
import { useIsPreviewed } from '../songList/useIsPreviewed';
import { Button, IconButton } from '../ui';

const DECISION_TYPES = ['sortOut', 'keep'];

/** The decision buttons are hidden while `isSelecting`. */
export function BookmarkRow({ isSelecting, onDecide, onRemove, ...rowProps }) {
  const { song } = rowProps;
  const footer = useIsPreviewed(song) && (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        size="small"
        icon="minus"
        label="Remove bookmark"
        onPress={() => onRemove(song)}
        style={styles.removeButton}
        testID="remove-bookmark-button"
      />
      <StoreLinkButton song={song} />
    </View>
  );

  return (
    <SelectableSongRow
      subtitle={joinLabels(getArtistLabel(song), formatPlayCount(song))}
      footer={footer}
      {...rowProps}
    >
      {!isSelecting &&
        DECISION_TYPES.map(type => (
          <IconButton
            key={type}
            {...DECISION_STYLES[type]}
            iconSize={19}
            label={`${DECISION_LABELS[type]} ${getTitleLabel(song)}`}
            onPress={() => onDecide(song, type)}
            testID={`${type}-bookmark-button`}
          />
        ))}
    </SelectableSongRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: CHECKBOX_WIDTH,
    paddingRight: spacing.lg,
  },
  removeButton: { flexShrink: 1 },
});
