import { createCirclePath, createRectanglePath } from '../ui/svgPaths';
import { Layer } from './Layer';
import {
  Badge,
  Cloud,
  Cover,
  Crate,
  FLOAT,
  Halo,
  Note,
  SongCard,
  Sparkle,
  SPIN,
  Turntable,
  Vinyl,
} from './objects';
import { Box, Drawing } from './shapes';

export function SwipeScene() {
  return (
    <>
      <Halo />
      <SongCard pattern="waves" x={-58} y={4} rotation={-15} motion={{ x: -5, degrees: -3 }} />
      <SongCard pattern="mountains" x={58} y={4} rotation={15} motion={{ x: -5, degrees: -3 }} />
      <SongCard pattern="sunset" y={-10} motion={{ x: -12, degrees: -6 }} />
      <Badge icon="archive" color="sortOut" x={-84} y={62} motion={{ growth: 0.1 }} />
      <Badge icon="check" color="keep" x={84} y={62} motion={{ growth: -0.1 }} />
    </>
  );
}

function ReviewRow({ pattern, icon, color, ...layerProps }) {
  return (
    <Box width={176} height={48} radius={13} color="paper" hasShadow {...layerProps}>
      <Cover pattern={pattern} x={-64} width={36} hasShadow={false} />
      <Box x={-6} y={-6} width={62} height={6} color="device" />
      <Box x={-17} y={6} width={40} height={4} color="paperShade" />
      <Badge icon={icon} color={color} x={64} width={28} hasShadow={false} />
    </Box>
  );
}

export function ReviewScene() {
  return (
    <>
      <Halo />
      <ReviewRow
        pattern="rings"
        icon="archive"
        color="sortOut"
        x={-10}
        y={-56}
        rotation={-3}
        motion={{ x: 4 }}
      />
      <ReviewRow pattern="sunset" icon="check" color="keep" x={12} motion={{ x: -4 }} />
      <ReviewRow
        pattern="quarters"
        icon="undo"
        color="accentStrong"
        x={-6}
        y={56}
        rotation={3}
        motion={{ x: 4 }}
      />
    </>
  );
}

const SHIELD_PATHS = [
  {
    d: 'M0-34-28-24V-2C-28 16-16 28 0 34 16 28 28 16 28-2V-24z',
    fill: 'keep',
    stroke: 'paper',
    strokeWidth: 4,
  },
  { d: createRectanglePath(-11, -4, 22, 18, 4), fill: 'onAccent' },
  { d: 'M-6.5-4v-5a6.5 6.5 0 0 1 13 0v5', stroke: 'onAccent', strokeWidth: 3.2 },
];

const PHONE_COVERS = ['sunset', 'quarters', 'rings', 'waves', 'mountains', 'arches'];

export function PrivacyScene() {
  return (
    <>
      <Halo />
      <Box x={-10} width={100} height={176} radius={20} color="device" rotation={-6} hasShadow>
        <Box width={91} height={167} radius={16} color="paper" />
        <Box y={-74} width={26} height={7} color="device" />
        {PHONE_COVERS.map((pattern, index) => (
          <Cover
            key={pattern}
            pattern={pattern}
            x={index % 2 === 0 ? -20.5 : 20.5}
            y={Math.floor(index / 2) * 41 - 42}
            width={37}
            hasShadow={false}
          />
        ))}
        <Box y={75} width={30} height={3} color="paperShade" />
      </Box>
      <Drawing x={54} y={38} width={76} rotation={6} paths={SHIELD_PATHS} motion={FLOAT} />
      <Sparkle x={70} y={-48} width={20} />
      <Sparkle x={-82} y={30} width={13} color="accent" phase={0.4} />
    </>
  );
}

export function PermissionScene() {
  return (
    <>
      <Halo />
      <Crate y={6}>
        <Vinyl x={24} y={-42} width={78} motion={SPIN} />
        <Cover pattern="waves" x={-32} y={-18} width={76} rotation={-11} motion={{ y: 2 }} />
        <Cover pattern="quarters" x={34} y={-6} width={68} rotation={10} motion={{ y: -2 }} />
        <Cover pattern="sunset" x={-2} y={-8} width={76} rotation={-2} motion={FLOAT} />
      </Crate>
      <Badge icon="lock" x={72} y={62} motion={FLOAT} />
      <Note x={-88} y={-54} />
    </>
  );
}

const HEADPHONE_PATHS = [
  { d: 'M-64 14V-4a64 64 0 0 1 128 0v18', stroke: 'accentStrong', strokeWidth: 9 },
  {
    d: createRectanglePath(-78, 4, 22, 44, 11) + createRectanglePath(56, 4, 22, 44, 11),
    fill: 'accentStrong',
  },
  {
    d: createRectanglePath(-64, -4, 18, 60, 9) + createRectanglePath(46, -4, 18, 60, 9),
    fill: 'gold',
  },
];

export function SubscriptionScene() {
  return (
    <>
      <Halo />
      <Layer width={160} rotation={-6} motion={{ degrees: 3, cycles: 2 }}>
        <Vinyl y={20} width={104} motion={SPIN} />
        <Drawing width={160} paths={HEADPHONE_PATHS} />
      </Layer>
      <Note x={92} y={-52} color="coral" />
      <Note x={-96} y={-34} color="teal" phase={0.5} />
    </>
  );
}

export function SyncScene() {
  const orbitPaths = [
    {
      d: createCirclePath(0, 0, 76),
      stroke: 'accent',
      strokeWidth: 2.5,
      strokeDasharray: [0.1, 8.4],
    },
  ];
  return (
    <>
      <Halo />
      <Drawing width={160} paths={orbitPaths} motion={{ degrees: 14 }} />
      <Cover pattern="waves" x={-62} y={36} width={58} rotation={-12} motion={{ y: 4 }} />
      <Cover
        pattern="mountains"
        x={62}
        y={36}
        width={58}
        rotation={12}
        motion={{ y: 4, phase: 0.6 }}
      />
      <Cover pattern="sunset" y={54} width={64} motion={{ y: 4, phase: 0.3 }} />
      <Cloud y={-38} />
      <Badge icon="refresh" y={-38} width={38} hasShadow={false} motion={SPIN} />
    </>
  );
}

export function LoadingScene() {
  return (
    <>
      <Halo />
      <Turntable y={4} armRotation={18}>
        <Vinyl x={-17} width={112} motion={{ turns: 3 }} />
      </Turntable>
      <Note x={100} y={-72} />
      <Note x={-102} y={-56} color="teal" phase={0.5} />
    </>
  );
}
