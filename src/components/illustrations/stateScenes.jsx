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
  Sparkle,
  SPIN,
  Turntable,
  Vinyl,
} from './objects';
import { Box, Drawing } from './shapes';

function CoverOutline({ width, ...layerProps }) {
  const pathData = createRectanglePath(2 - width / 2, 2 - width / 2, width - 4, width - 4, 9);
  const paths = [
    { d: pathData, fill: 'surface', stroke: 'accent', strokeWidth: 2, strokeDasharray: [5, 6] },
  ];
  return <Drawing width={width} paths={paths} {...layerProps} />;
}

export function EmptyLibraryScene() {
  return (
    <>
      <Halo />
      <Crate y={6}>
        <CoverOutline x={-22} y={-12} width={80} rotation={-10} motion={{ y: 2 }} />
        <CoverOutline x={18} y={-20} width={84} rotation={7} motion={FLOAT} />
      </Crate>
      <Note x={19} y={-22} />
      <Sparkle x={84} y={-56} width={18} />
      <Sparkle x={-84} y={-40} width={12} color="teal" phase={0.4} />
    </>
  );
}

export function AllSortedScene() {
  return (
    <>
      <Halo />
      <Vinyl x={46} y={-4} width={104} motion={SPIN} />
      <Cover pattern="arches" x={-28} width={116} rotation={-5} />
      <Badge icon="check" color="keep" x={26} y={54} width={48} motion={FLOAT} />
      <Sparkle x={82} y={-72} width={20} />
      <Sparkle x={-100} y={52} width={13} color="coral" phase={0.4} />
    </>
  );
}

const RIBBON_PATHS = [
  { d: 'M-15-30h30v60L0 18-15 30z', fill: 'gold', stroke: 'gold', strokeWidth: 4 },
];

export function EmptyBookmarksScene() {
  return (
    <>
      <Halo />
      <CoverOutline x={-36} y={8} width={104} rotation={-13} />
      <Layer x={18} y={4} width={116} rotation={6} motion={FLOAT}>
        <Cover pattern="dunes" width={116} />
        <Drawing
          x={30}
          y={-36}
          width={40}
          height={68}
          paths={RIBBON_PATHS}
          motion={{ y: 2, cycles: 2 }}
        />
      </Layer>
      <Sparkle x={98} y={-52} color="accent" />
      <Sparkle x={-74} y={-66} width={12} phase={0.4} />
    </>
  );
}

const MAGNIFIER_PATHS = [
  { d: 'M27 27 50 50', stroke: 'accentStrong', strokeWidth: 13 },
  { d: createCirclePath(0, 0, 35), fill: 'paper', stroke: 'accentStrong', strokeWidth: 8 },
  { d: 'M-9-9a9.5 9.5 0 1 1 14 8.5C1.5 1.5 0 3 0 7M0 17v.1', stroke: 'coral', strokeWidth: 5.5 },
];

export function NoResultsScene() {
  return (
    <>
      <Halo />
      <Cover pattern="waves" x={-50} y={-6} width={84} rotation={-12} />
      <Cover pattern="quarters" x={34} y={-30} width={84} rotation={9} />
      <Drawing
        x={10}
        y={24}
        width={120}
        paths={MAGNIFIER_PATHS}
        motion={{ x: 10, y: -3, degrees: 5 }}
      />
    </>
  );
}

export function NoDuplicatesScene() {
  return (
    <>
      <Halo />
      <Cover pattern="rings" x={-35} y={-35} width={64} rotation={-5} motion={{ degrees: 2 }} />
      <Cover pattern="sunset" x={35} y={-37} width={64} rotation={4} motion={{ degrees: -2 }} />
      <Cover pattern="mountains" x={-35} y={37} width={64} rotation={3} motion={{ degrees: -2 }} />
      <Cover pattern="waves" x={35} y={35} width={64} rotation={-4} motion={{ degrees: 2 }} />
      <Badge icon="check" color="keep" motion={{ growth: 0.05 }} />
      <Sparkle x={92} y={-52} width={22} />
      <Sparkle x={-94} y={44} width={15} color="teal" phase={0.4} />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Halo />
      <Vinyl x={32} y={-24} width={104} labelColor="gold" />
      <Cloud x={-44} y={14} motion={{ x: 5 }} />
      <Cloud x={26} y={40} motion={{ x: -4 }} />
      <Badge icon="offline" x={-42} y={52} motion={FLOAT} />
    </>
  );
}

const SCRATCH_PATHS = [{ d: 'M8-54 16-40 6-32 13-22', stroke: 'paper', strokeWidth: 2.5 }];

export function ErrorScene() {
  return (
    <>
      <Halo />
      <Turntable y={4} rotation={-5} armRotation={-6}>
        <Layer x={-17} width={112} motion={{ degrees: 10, cycles: 2 }}>
          <Vinyl width={112} labelColor="teal" />
          <Drawing width={112} paths={SCRATCH_PATHS} />
        </Layer>
      </Turntable>
      <Badge icon="alert" color="sortOut" x={-78} y={62} motion={FLOAT} />
    </>
  );
}

const CLOCK_HAND_PATHS = [{ d: 'M0 0V-17', stroke: 'coral', strokeWidth: 3 }];

export function HistoryScene() {
  return (
    <>
      <Halo />
      <Cover pattern="ribbons" x={-62} y={10} width={72} rotation={-18} motion={{ x: -3 }} />
      <Cover pattern="sunburst" x={-26} y={-6} width={88} rotation={-8} motion={{ x: -1.5 }} />
      <Cover pattern="dunes" x={30} y={-10} width={106} rotation={5} />
      <Box x={62} y={48} width={60} color="accentStrong" hasShadow>
        <Box width={50} color="paper" />
        <Box x={5} width={14} height={4} color="device" />
        <Drawing width={44} paths={CLOCK_HAND_PATHS} motion={{ turns: -1 }} />
        <Box width={6} color="device" />
      </Box>
    </>
  );
}
