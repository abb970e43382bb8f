import { StyleSheet, View } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, radii, useColor } from '../../theme';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';

function StepNumber({ value }) {
  return (
    <View style={[styles.number, { backgroundColor: useColor('accentSoft') }]}>
      <AppText
        variant="bodyStrong"
        color="onAccentSoft"
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {value}
      </AppText>
    </View>
  );
}

export function StepList({ steps }) {
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <ListItem
          key={step}
          accessible
          leading={<StepNumber value={index + 1} />}
          title={step}
          style={styles.step}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 48 },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
