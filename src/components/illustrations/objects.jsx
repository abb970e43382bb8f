import { createCirclePath } from '../ui/svgPaths';
import { Icon } from '../ui/Icon';
import { Layer, useCanvasScale } from './Layer';
import { Box, Drawing } from './shapes';
import { Sleeve } from './Sleeve';

export const FLOAT = { y: 3 };
export const SPIN = { turns: 1 };

const COVER_DESIGNS = {
  sunset: 'harbor',
  waves: 'indigo',
  mountains: 'forest',
  quarters: 'ember',
  rings: 'plum',
  arches: 'pine',
  sunburst: 'brick',
  dunes: 'violet',
  ribbons: 'sand',
  equalizer: 'cobalt',
};

export function Halo(layerProps) {
  return <Box width={184} color="accentSoft" {...layerProps} />;
}

export function Cover({ pattern, width, ...boxProps }) {
  return (
    <Box width={width} radius={width * 0.1} color="transparent" hasShadow {...boxProps}>
      <Sleeve pattern={pattern} palette={COVER_DESIGNS[pattern]} />
    </Box>
  );
}

export function SongCard({ pattern, ...layerProps }) {
  return (
    <Box width={88} height={120} radius={12} color="paper" hasShadow {...layerProps}>
      <Cover pattern={pattern} y={-16} width={78} hasShadow={false} />
      <Box x={-13} y={35} width={46} height={6} color="device" />
      <Box x={-21} y={46} width={30} height={4} color="paperShade" />
    </Box>
  );
}

export function Vinyl({ width, labelColor = 'coral', ...layerProps }) {
  const radius = width / 2;
  const createRing = ratio => createCirclePath(0, 0, radius * ratio);
  const [outer, inner] = [radius * 0.66, radius * 0.25];
  const arcRadius = radius * 0.22;
  const paths = [
    { d: createRing(0.99), fill: 'vinyl', stroke: 'groove', strokeWidth: radius * 0.02 },
    { d: [0.86, 0.74, 0.62, 0.5].map(createRing).join(''), stroke: 'groove', strokeWidth: 0.7 },
    {
      d: `M0 0L${inner} ${-radius * 0.92}Q${radius * 0.5} ${-radius * 0.85} ${outer} ${-outer}zM0 0L${-inner} ${radius * 0.92}Q${-radius * 0.5} ${radius * 0.85} ${-outer} ${outer}z`,
      fill: 'paper',
      opacity: 0.12,
    },
    { d: createRing(0.36), fill: labelColor },
    {
      d: `M${-arcRadius} 0A${arcRadius} ${arcRadius} 0 0 1 0 ${-arcRadius}`,
      stroke: 'paper',
      strokeWidth: radius * 0.05,
    },
    { d: createRing(0.05), fill: 'vinyl' },
  ];
  return <Drawing width={width} paths={paths} {...layerProps} />;
}

export function Badge({ icon, width = 44, color = 'accentStrong', ...layerProps }) {
  const iconSize = width * 0.52 * useCanvasScale();
  return (
    <Box width={width} color={color} hasShadow {...layerProps}>
      <Icon name={icon} size={iconSize} color="onAccent" strokeWidth={2.2} />
    </Box>
  );
}

export function Sparkle({ width = 16, color = 'gold', phase = 0, ...layerProps }) {
  const tip = width / 2;
  const bend = tip * 0.14;
  const pathData = `M0 ${-tip}Q${bend} ${-bend} ${tip} 0Q${bend} ${bend} 0 ${tip}Q${-bend} ${bend} ${-tip} 0Q${-bend} ${-bend} 0 ${-tip}z`;
  const motion = { growth: 0.22, cycles: 2, phase };
  return (
    <Drawing width={width} paths={[{ d: pathData, fill: color }]} motion={motion} {...layerProps} />
  );
}

const NOTE_PATH = `${createCirclePath(-4, 7, 5)}M-1.5 7H1V-5C3-4 6-4 8 0 10-8 1-8-1.5-12z`;

export function Note({ color = 'accent', phase = 0, ...layerProps }) {
  return (
    <Drawing
      width={26}
      paths={[{ d: NOTE_PATH, fill: color }]}
      motion={{ y: 4, degrees: 6, phase }}
      {...layerProps}
    />
  );
}

export function Crate({ children, ...layerProps }) {
  return (
    <Layer width={150} height={150} {...layerProps}>
      <Box y={20} width={128} height={60} radius={8} color="woodShade" />
      {children}
      <Box y={42} width={144} height={62} radius={10} color="wood" hasShadow>
        <Box y={-10} width={42} height={12} color="woodShade" />
        <Box y={10} width={144} height={1.5} color="woodShade" />
        <Box y={20} width={144} height={1.5} color="woodShade" />
      </Box>
    </Layer>
  );
}

export function Turntable({ armRotation = 0, children, ...layerProps }) {
  const armPaths = [
    { d: createCirclePath(0, 0, 11), fill: 'paperShade' },
    { d: 'M0-13V48L-13 66', stroke: 'steel', strokeWidth: 4 },
    { d: 'M-12 64.5l-7 10', stroke: 'gold', strokeWidth: 8 },
    { d: createCirclePath(0, 0, 5.5), fill: 'device' },
  ];
  return (
    <Box width={170} height={134} radius={18} color="paper" hasShadow {...layerProps}>
      <Box x={-17} width={120} color="paperShade" />
      {children}
      <Box x={68} y={50} width={13} color="coral" />
      <Box x={51} y={52} width={8} color="paperShade" />
      <Drawing x={60} y={-42} width={164} rotation={armRotation} paths={armPaths} />
    </Box>
  );
}

const CLOUD_PATH = 'M-30 28a22 22 0 0 1-4-43.6A31 31 0 0 1 24-22 25 25 0 0 1 28 28z';

export function Cloud(layerProps) {
  const paths = [{ d: CLOUD_PATH, fill: 'paper', stroke: 'paperShade', strokeWidth: 1.5 }];
  return <Drawing width={112} height={90} paths={paths} {...layerProps} />;
}
