import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  DECISION_LABELS,
  getAlbumLabel,
  getArtistLabel,
  getTitleLabel,
} from '../../domain/formatting/songLabels';
import { ARTWORK_SIZES_PX } from '../../hooks/useArtworkUrl';
import { radii, spacing, useIsCompactHeight, useIsLargeText } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { StoreLinkButton } from '../song/StoreLinkButton';
import { AppText, Divider } from '../ui';
import { LoveButton } from './LoveButton';
import { PreviewControl } from './PreviewControl';
import { SongFacts } from './SongFacts';

const LONG_TITLE_LENGTH = 20;

const ACCESSIBILITY_ACTIONS = ['sortOut', 'keep'].map(name => ({
  name,
  label: DECISION_LABELS[name],
}));

function getTitleVariant(title, isCompact) {
  const variants = isCompact ? ['section', 'block'] : ['title', 'section'];
  return variants[title.length > LONG_TITLE_LENGTH ? 1 : 0];
}

export const SongCardContent = memo(function SongCardContent({ song, onDecide }) {
  const isCompact = useIsCompactHeight();
  // Large text can outgrow the card.
  const isScrollable = useIsLargeText();
  const title = getTitleLabel(song);

  const content = (
    <View style={[styles.content, !isScrollable && styles.fittedContent]}>
      <SongArtwork
        song={song}
        sizePx={ARTWORK_SIZES_PX.large}
        radius={radii.artwork}
        style={styles.artwork}
      />
      <View style={[styles.details, isCompact && styles.compactDetails]}>
        <View style={styles.heading}>
          <View
            accessible
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={event => onDecide(event.nativeEvent.actionName)}
            style={styles.titles}
            testID="card-heading"
          >
            <AppText
              variant={getTitleVariant(title, isCompact)}
              numberOfLines={isScrollable ? 4 : 2}
            >
              {title}
            </AppText>
            <AppText variant="row" numberOfLines={1}>
              {getArtistLabel(song)}
            </AppText>
            <View style={styles.release}>
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.album}
              >
                {getAlbumLabel(song)}
              </AppText>
              {song.releaseYear !== null && (
                <AppText variant="caption" color="textSecondary" style={styles.year}>
                  {`· ${song.releaseYear}`}
                </AppText>
              )}
            </View>
          </View>
          <View style={!isScrollable && styles.buttonRow}>
            <StoreLinkButton song={song} />
            <LoveButton song={song} />
          </View>
        </View>
        <PreviewControl song={song} />
        <Divider />
        <SongFacts song={song} style={isCompact ? styles.compactFacts : styles.facts} />
      </View>
    </View>
  );

  return isScrollable ? (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  ) : (
    content
  );
});

const styles = StyleSheet.create({
  // The margin keeps text out of the strip of the next card that shows beneath the current one.
  scrollView: { marginBottom: spacing.lg },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.md },
  fittedContent: { flex: 1 },
  artwork: { flex: 1, minHeight: 72 },
  details: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  compactDetails: { gap: 0, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1 },
  buttonRow: { flexDirection: 'row' },
  release: { flexDirection: 'row', gap: spacing.xs },
  album: { flexShrink: 1 },
  year: { flexShrink: 0 },
  facts: { paddingTop: 6, paddingBottom: spacing.xs },
  compactFacts: { paddingTop: 6 },
});
