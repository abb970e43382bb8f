import { range } from 'lodash-es';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { createRectanglePath } from '../ui/svgPaths';
import { Layer } from './Layer';
import { Badge, Cover, Crate, FLOAT, Halo, Sparkle, SPIN, Vinyl } from './objects';
import { Box, Drawing } from './shapes';

const CONFETTI_COLORS = ['coral', 'teal', 'gold', 'pink'];
const CONFETTI_COUNT = 13;
const BURST_SPRING = { mass: 1, stiffness: 90, damping: 11 };

function ConfettiPiece({ index }) {
  const degrees = 160 + (index * 220) / (CONFETTI_COUNT - 1);
  const radians = (degrees * Math.PI) / 180;
  const isStreak = index % 2 === 0;
  const distance = isStreak ? 92 : 100;

  return (
    <Box
      x={Math.cos(radians) * distance * 1.1}
      y={Math.sin(radians) * distance * 0.95 + 4}
      width={isStreak ? 14 : 6}
      height={isStreak ? 4.5 : 6}
      rotation={degrees}
      color={CONFETTI_COLORS[(index + Math.floor(index / 4)) % CONFETTI_COLORS.length]}
      motion={{ growth: 0.18, cycles: 2, phase: index / 5 }}
    />
  );
}

function ConfettiBurst() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, BURST_SPRING)), [progress]);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
      {range(CONFETTI_COUNT).map(index => (
        <ConfettiPiece key={index} index={index} />
      ))}
    </Animated.View>
  );
}

export function CommittedScene() {
  return (
    <>
      <Halo y={6} width={160} />
      <ConfettiBurst />
      <Crate y={12}>
        <Cover pattern="rings" x={-30} y={-14} width={70} rotation={-10} motion={{ y: 2 }} />
        <Cover pattern="waves" x={30} y={-16} width={70} rotation={10} motion={{ y: -2 }} />
        <Cover pattern="sunset" y={-20} width={76} motion={FLOAT} />
      </Crate>
      <Badge icon="check" color="keep" x={66} y={68} width={48} motion={{ growth: 0.04 }} />
    </>
  );
}

const TROPHY_PATHS = [
  {
    d: 'M-38-30h-18v10c0 14 10 22 26 24M38-30h18v10c0 14-10 22-26 24',
    stroke: 'goldShade',
    strokeWidth: 7,
  },
  { d: 'M-7 20h14c0 12 4 20 14 26h-42c10-6 14-14 14-26z', fill: 'goldShade' },
  { d: 'M-40-42h80v26a40 40 0 0 1-80 0z', fill: 'gold' },
  { d: 'M24-42h16v26A40 40 0 0 1 0 24c16-8 24-22 24-40z', fill: 'goldShade', opacity: 0.45 },
  { d: createRectanglePath(-32, 44, 64, 18, 5), fill: 'accentStrong' },
  { d: 'M-10 53h20', stroke: 'paper', strokeWidth: 3 },
];

export function CelebrationScene() {
  return (
    <>
      <Halo y={6} width={160} />
      <ConfettiBurst />
      <Layer y={24} width={130} motion={{ degrees: 2 }}>
        <Vinyl y={-54} width={74} motion={SPIN} />
        <Drawing width={130} paths={TROPHY_PATHS} />
        <Sparkle y={-12} width={28} color="paper" />
      </Layer>
    </>
  );
}

export function ProScene() {
  return (
    <>
      <Vinyl y={-48} width={96} labelColor="gold" motion={SPIN} />
      <Cover
        pattern="waves"
        x={-60}
        y={26}
        width={94}
        rotation={-13}
        motion={{ x: -2, degrees: -2 }}
      />
      <Cover
        pattern="mountains"
        x={60}
        y={26}
        width={94}
        rotation={13}
        motion={{ x: 2, degrees: 2 }}
      />
      <Cover pattern="sunset" y={16} width={104} motion={{ y: -2 }} />
      <Sparkle x={78} y={-56} width={22} />
      <Sparkle x={99} y={-36} width={10} color="accent" phase={0.6} />
      <Sparkle x={-80} y={-50} width={15} color="pink" phase={0.3} />
    </>
  );
}
