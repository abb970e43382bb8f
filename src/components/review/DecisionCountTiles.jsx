import { StatTile, StatTileRow } from '../ui';

const DECISION_TYPES = ['sortOut', 'keep', 'bookmark'];
const PLAIN_TILE_WIDTH = 74;

/** `counts` and `labels` are keyed by decision type. */
export function DecisionCountTiles({ counts, labels, variant }) {
  return (
    <StatTileRow minTileWidth={variant === 'plain' ? PLAIN_TILE_WIDTH : undefined}>
      {DECISION_TYPES.map(type => (
        <StatTile
          key={type}
          variant={variant}
          value={counts[type]}
          label={labels[type]}
          color={type}
          testID={`${type}-count`}
        />
      ))}
    </StatTileRow>
  );
}
