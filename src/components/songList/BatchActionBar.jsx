import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing, useTheme } from '../../theme';
import { PendingDecisionsBar } from '../review/PendingDecisionsBar';
import { DECISION_STYLES } from '../song/decisionStyles';
import {
  AppText,
  BottomBar,
  FadeInView,
  Icon,
  IconButton,
  PressableScale,
  TranslucentPanel,
} from '../ui';

const BAR_HEIGHT = 62;
const NOTICE_HEIGHT = 30;

/** The extra bottom padding that lets a list scroll clear of the bar. */
export const BATCH_BAR_CLEARANCE = BAR_HEIGHT + NOTICE_HEIGHT + spacing.sm;

const TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE,
};

function BatchButton({ icon, color, backgroundColor, label, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <PressableScale
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
      {...pressableProps}
    >
      <Icon name={icon} size={19} color={color} strokeWidth={1.9} />
      <AppText variant="bodyStrong" color={color} style={styles.buttonLabel} {...TEXT_PROPS}>
        {label}
      </AppText>
    </PressableScale>
  );
}

function SelectionBar({ selection, actions, isBookmarkList, bottom }) {
  const { selectedCount, hiddenCount, clearSelection, listSongs } = selection;
  useAndroidBack(useIsFocused(), clearSelection);
  const hiddenNotice =
    hiddenCount > 0 && `Includes ${formatInteger(hiddenCount)} hidden by search or filters`;
  useAnnouncement(`${formatInteger(selectedCount)} selected`);
  useAnnouncement(hiddenNotice);

  const renderDecisionButton = type => (
    <BatchButton
      {...DECISION_STYLES[type]}
      label={DECISION_LABELS[type]}
      onPress={() => actions.decideSongs(listSongs(), type)}
      testID={`batch-${type}-button`}
    />
  );

  return (
    <BottomBar bottom={bottom}>
      <FadeInView testID="batch-action-bar">
        <TranslucentPanel radius={BAR_HEIGHT / 2}>
          {hiddenNotice && (
            <AppText variant="caption" style={styles.notice} {...TEXT_PROPS}>
              {hiddenNotice}
            </AppText>
          )}
          <View style={styles.row}>
            <IconButton
              icon="close"
              iconSize={18}
              label="Clear selection"
              onPress={clearSelection}
            />
            <View accessible style={styles.count} testID="selected-count">
              <AppText variant="row" isTabular {...TEXT_PROPS}>
                {formatInteger(selectedCount)}
              </AppText>
              <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
                selected
              </AppText>
            </View>
            {renderDecisionButton('sortOut')}
            {renderDecisionButton('keep')}
            {isBookmarkList ? (
              <BatchButton
                {...DECISION_STYLES.bookmark}
                icon="minus"
                label="Remove"
                onPress={() => actions.removeBookmarks(listSongs())}
                testID="batch-remove-button"
              />
            ) : (
              renderDecisionButton('bookmark')
            )}
          </View>
        </TranslucentPanel>
      </FadeInView>
    </BottomBar>
  );
}

/** Renders SelectionBar while `selectedCount` > 0, otherwise PendingDecisionsBar. */
export function BatchActionBar(props) {
  return props.selection.selectedCount > 0 ? (
    <SelectionBar {...props} />
  ) : (
    <PendingDecisionsBar bottom={props.bottom} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md, paddingHorizontal: spacing.xl, textAlign: 'center' },
  row: {
    height: BAR_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: 6,
  },
  count: { flexGrow: 1, minWidth: 52, marginLeft: -spacing.sm },
  button: {
    flexGrow: 2,
    flexShrink: 1,
    minWidth: 50,
    paddingHorizontal: 6,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  buttonLabel: { fontSize: 11, lineHeight: 15 },
});
