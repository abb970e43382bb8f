import { Layer } from './Layer';
import { Badge, Cover, FLOAT, Halo, Note, Sparkle } from './objects';
import { Box, Drawing } from './shapes';

const WAVEFORM_HEIGHTS = [10, 22, 34, 18, 28, 14, 8];
const WAVEFORM_COLORS = ['coral', 'gold', 'teal', 'pink'];

export function VoiceScene() {
  return (
    <>
      <Halo />
      <Cover pattern="rings" x={-26} y={-20} width={112} rotation={-7} />
      <Box x={20} y={46} width={156} height={56} color="paper" hasShadow motion={FLOAT}>
        <Badge icon="microphone" x={-50} hasShadow={false} />
        {WAVEFORM_HEIGHTS.map((height, index) => (
          <Box
            key={height}
            x={index * 12 - 13}
            width={6}
            height={height}
            color={WAVEFORM_COLORS[index % WAVEFORM_COLORS.length]}
            motion={{ growth: 0.22, cycles: 6, phase: index / 4 }}
          />
        ))}
      </Box>
      <Note x={66} y={-42} />
    </>
  );
}

function DecisionBadges({ width, ...layerProps }) {
  const badgeProps = { width, hasShadow: false };
  return (
    <Layer width={width} {...layerProps}>
      <Badge icon="archive" color="sortOut" x={-width * 1.2} {...badgeProps} />
      <Badge icon="bookmark" {...badgeProps} />
      <Badge icon="check" color="keep" x={width * 1.2} {...badgeProps} />
    </Layer>
  );
}

export function WatchScene() {
  return (
    <>
      <Halo />
      <Layer width={120} rotation={-8} motion={{ degrees: 2, y: 2 }}>
        <Box width={62} height={184} radius={20} color="coral" />
        <Box x={52} y={-22} width={10} height={22} radius={4} color="steel" />
        <Box width={102} height={120} radius={28} color="device" hasShadow>
          <Box width={92} height={110} radius={24} color="vinyl" />
          <Cover pattern="sunset" y={-14} width={62} hasShadow={false} />
          <DecisionBadges y={34} width={20} />
        </Box>
      </Layer>
      <Badge icon="heartFilled" x={80} y={42} width={36} motion={{ growth: 0.07, cycles: 3 }} />
      <Note x={-84} y={-36} color="teal" />
    </>
  );
}

const WALLPAPER_PATHS = [
  { d: 'M-85 20C-50-10-10 40 85-5V55H-85z', fill: 'pink' },
  { d: 'M-85 42C-30 10 10 55 85 28V55H-85z', fill: 'coral' },
];

export function MacScene() {
  return (
    <>
      <Halo />
      <Box y={-4} width={180} height={120} radius={11} color="device" hasShadow>
        <Box width={170} height={110} radius={7} color="gold">
          <Drawing width={170} height={110} paths={WALLPAPER_PATHS} />
          <Box y={-50} width={170} height={10} radius={0} color="paper" />
          <Box x={52} y={-50} width={12} height={5} color="device" />
          <Box x={68} y={-50} width={5} color="paperShade" />
        </Box>
      </Box>
      <Box y={60} width={212} height={10} color="steel" hasShadow />
      <Box
        x={46}
        y={-10}
        width={112}
        height={64}
        radius={10}
        color="paper"
        hasShadow
        motion={{ y: 2 }}
      >
        <Cover pattern="waves" x={-28} width={44} hasShadow={false} />
        <Box x={22} y={-16} width={42} height={5} color="device" />
        <Box x={14} y={-7} width={26} height={3.5} color="paperShade" />
        <DecisionBadges x={25} y={13} width={14.5} />
      </Box>
      <Sparkle x={-98} y={-76} color="accent" />
    </>
  );
}
