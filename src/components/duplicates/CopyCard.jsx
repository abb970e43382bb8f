import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getAlbumLabel, joinLabels } from '../../domain/formatting/songLabels';
import { selectPreviewStatus } from '../../store/preview/previewSlice';
import { togglePreview } from '../../store/preview/previewThunks';
import { spacing, useTheme } from '../../theme';
import { AppText, Button, Card } from '../ui';
import { CopyArtwork } from './CopyArtwork';
import { BEST_REASON_LABELS, formatCopyUsage } from './copyLabels';

const MIN_REGULAR_BUTTON_WIDTH = 150;

function getNote(copy, bestReason, isIdentical) {
  if (bestReason) {
    return { text: BEST_REASON_LABELS[bestReason], color: 'keep' };
  }
  const kindLabel = isIdentical ? 'Extra copy' : 'Alternative';
  return copy.song.loved
    ? { text: joinLabels(kindLabel, 'Loved'), color: 'sortOut' }
    : { text: kindLabel, color: 'textSecondary' };
}

function FactRow({ fact, value, isDeciding }) {
  const differenceColor = fact.isDifferent ? 'textPrimary' : 'textSecondary';
  return (
    <View style={styles.fact}>
      <AppText variant="caption" color="textSecondary">
        {fact.label}
      </AppText>
      <AppText
        variant={fact.isDifferent ? 'bodyStrong' : 'body'}
        color={isDeciding ? 'keep' : differenceColor}
        align="right"
        isTabular
        style={styles.factValue}
      >
        {value}
      </AppText>
    </View>
  );
}

/**
 * One copy and its Keep button. Only the best copy has a `bestReason`. `versionLabel` is set where
 * the copy differs from the group's heading.
 */
export function CopyCard({ copy, facts, versionLabel, bestReason, isIdentical, width, onKeep }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { song } = copy;
  const previewStatus = useSelector(state => selectPreviewStatus(state, song.id));
  const isBest = Boolean(bestReason);
  const note = getNote(copy, bestReason, isIdentical);
  const usageLabel = formatCopyUsage(copy);
  const names = [versionLabel, getAlbumLabel(song)].filter(Boolean);
  const spokenLabels = [
    ...names,
    isBest && `Best: ${note.text}`,
    song.loved && 'Loved',
    usageLabel,
    ...facts.map(fact => `${fact.label} ${fact.formatValue(copy)}`),
    previewStatus === 'unavailable' && 'Preview unavailable',
  ];

  return (
    <View style={[styles.column, { width }]} testID={`duplicate-copy-${song.id}`}>
      <Card
        aria-label={spokenLabels.filter(Boolean).join('. ')}
        accessibilityHint={previewStatus === 'playing' ? 'Pauses the preview' : 'Plays a preview'}
        onPress={() => dispatch(togglePreview(song))}
        style={[styles.card, isBest && [styles.bestCard, { borderColor: colors.keep }]]}
        testID="preview-copy-button"
      >
        <CopyArtwork song={song} isBest={isBest} previewStatus={previewStatus} />
        <View style={styles.names}>
          <AppText variant="row" numberOfLines={2}>
            {names[0]}
          </AppText>
          {names.length > 1 && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {names[1]}
            </AppText>
          )}
          <AppText variant="caption" color={note.color}>
            {note.text}
          </AppText>
          {Boolean(usageLabel) && (
            <AppText variant="caption" color={isBest ? 'textSecondary' : 'sortOut'}>
              {usageLabel}
            </AppText>
          )}
        </View>
        <View style={[styles.facts, { borderColor: colors.border }]}>
          {facts.map(fact => (
            <FactRow
              key={fact.label}
              fact={fact}
              value={fact.formatValue(copy)}
              isDeciding={isBest && fact.reason === bestReason}
            />
          ))}
        </View>
      </Card>
      <Button
        variant={isBest ? 'primary' : 'secondary'}
        size={width < MIN_REGULAR_BUTTON_WIDTH ? 'small' : 'regular'}
        label="Keep this one"
        aria-label={`Keep this one: ${names.join(', ')}`}
        onPress={() => onKeep(song.id)}
        testID={isBest ? 'keep-best-copy-button' : 'keep-other-copy-button'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  card: { flexGrow: 1, gap: spacing.sm, padding: 9 },
  bestCard: { borderWidth: 2, padding: 8 },
  // Growing here keeps the fact rows of neighbouring cards level.
  names: { flexGrow: 1, gap: 1 },
  facts: { gap: 3, paddingTop: spacing.sm, borderTopWidth: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  factValue: { flex: 1 },
});
